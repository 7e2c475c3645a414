import { isNil, minBy, omitBy } from 'es-toolkit';
import { getDistanceM } from '../../common/geometry.js';
import { MINUTE_MS } from '../../common/units.js';
import { findCoverageRegion } from '../../geography/coverage.js';
import { removeImplausibleValues, UNKNOWN_SIZE } from '../plausible-values.js';
import {
  advanceFix,
  isFixStale,
  isUnderWay,
  UNKNOWN_DETAILS,
  type Vessel,
  type VesselDetails,
  type VesselPosition,
  type VesselReport,
} from '../vessel.js';
import { isImpossibleJump } from './track-speed.js';
import { type FixOutcome, Transmitter } from './transmitter.js';

const CONFIRMATION_FIX_COUNT = 3;
const MAX_TRANSMITTER_COUNT = 4;
const TRANSMITTER_EXPIRY_MS = 30 * MINUTE_MS;
/** A second transmitter's static report can arrive before its first fix, but not this long before. */
const DETAILS_SETTLING_MS = 3 * MINUTE_MS;

/** `jump` and `sharedMmsi` are fixes of a transmitter other than the one that is shown. */
export type ReportOutcome = FixOutcome | 'jump' | 'sharedMmsi' | 'uncovered';

/** Everything received under one MMSI. It follows each transmitter separately, and shows one of them. */
export class TrackedVessel {
  private transmitters: Transmitter[];
  private shown: Transmitter;
  /** The latest fix of `shown` inside coverage. */
  private position: VesselPosition;
  private isClassB = false;
  private identityChangeTimeMs: number;

  /** `details` merges the reports of all transmitters. */
  constructor(
    private readonly mmsi: number,
    private details: VesselDetails,
    position: VesselPosition,
    utcSecond?: number,
  ) {
    this.shown = new Transmitter(position, utcSecond);
    this.shown.navigationalStatus = details.navigationalStatus;
    this.transmitters = [this.shown];
    this.position = position;
    this.identityChangeTimeMs = position.timeMs;
  }

  getVessel(): Vessel {
    const { navigationalStatus } = this.shown;
    const vessel = { mmsi: this.mmsi, ...this.getShownDetails(), navigationalStatus, ...this.position };
    return removeImplausibleValues(vessel, this.isClassB && this.transmitters.length === 1);
  }

  applyReport({ position, utcSecond, details, navigationalStatus, isClassB }: VesselReport): ReportOutcome {
    this.isClassB = isClassB ?? this.isClassB;
    if (!position) {
      if (details) this.applyDetails(details, this.findOwner(details));
      return 'accepted';
    }

    const knownTransmitter = this.findTransmitter(position);
    const transmitter = knownTransmitter ?? this.addTransmitter(position, utcSecond);
    const outcome = knownTransmitter?.addFix(position, utcSecond) ?? 'accepted';
    if (details) this.applyDetails(details, transmitter);
    if (outcome !== 'outdated' && navigationalStatus !== undefined && isLatestFix(transmitter, position)) {
      transmitter.navigationalStatus = navigationalStatus;
    }
    return outcome === 'accepted' ? this.showNewFix(transmitter) : outcome;
  }

  private showNewFix(transmitter: Transmitter): ReportOutcome {
    const { position } = transmitter;
    if (this.transmitters.length > 1) this.removeSilentTransmitters(position.timeMs);
    else if (position.timeMs - this.identityChangeTimeMs >= DETAILS_SETTLING_MS) {
      transmitter.ownDetails = this.details;
    }

    if (!findCoverageRegion(position)) return 'uncovered';
    if (transmitter !== this.shown && !isPreferred(transmitter, this.shown)) {
      return this.isShared() ? 'sharedMmsi' : 'jump';
    }
    this.shown = transmitter;
    this.position = position;
    return 'accepted';
  }

  private findTransmitter(position: VesselPosition): Transmitter | undefined {
    const candidates = this.transmitters.filter(
      (candidate) => !isImpossibleJump(candidate.position, position),
    );
    if (candidates.length <= 1) return candidates[0];
    return minBy(candidates, (candidate) =>
      getDistanceM(advanceFix(candidate.position, position.timeMs), position),
    );
  }

  private addTransmitter(position: VesselPosition, utcSecond: number | undefined): Transmitter {
    if (this.transmitters.length === MAX_TRANSMITTER_COUNT) {
      const hiddenTransmitters = this.transmitters.filter((candidate) => candidate !== this.shown);
      const leastConfirmed = minBy(hiddenTransmitters, ({ fixCount }) => fixCount);
      this.transmitters = this.transmitters.filter((candidate) => candidate !== leastConfirmed);
    }
    const transmitter = new Transmitter(position, utcSecond);
    this.transmitters.push(transmitter);
    return transmitter;
  }

  private removeSilentTransmitters(nowMs: number): void {
    const activeTransmitters = this.transmitters.filter(
      (candidate) => candidate === this.shown || nowMs - candidate.position.timeMs < TRANSMITTER_EXPIRY_MS,
    );
    if (activeTransmitters.length === 1) this.details = this.getShownDetails();
    this.transmitters = activeTransmitters;
  }

  /** Whether two tracks overlap in time. A track that only follows another is one vessel after a wrong fix. */
  private isShared(): boolean {
    const { shown } = this;
    return this.transmitters.some(
      (other) =>
        other !== shown &&
        other.fixCount > 1 &&
        other.firstTimeMs < shown.position.timeMs &&
        shown.firstTimeMs < other.position.timeMs,
    );
  }

  private getShownDetails(): VesselDetails {
    if (this.transmitters.length === 1) return this.details;
    if (this.shown.ownDetails) return this.shown.ownDetails;
    return this.isShared()
      ? { ...this.details, ...UNKNOWN_SIZE, name: null, destination: null }
      : this.details;
  }

  /** A static report has no position. It belongs to the transmitter that it describes, or else to the only other. */
  private findOwner(details: Partial<VesselDetails>): Transmitter | undefined {
    const owner = this.transmitters.find(({ ownDetails }) => ownDetails && !hasConflict(ownDetails, details));
    if (owner || !this.isShared()) return owner;
    const unidentifiedTransmitters = this.transmitters.filter(({ ownDetails }) => !ownDetails);
    return unidentifiedTransmitters.length === 1 ? unidentifiedTransmitters[0] : undefined;
  }

  private applyDetails(details: Partial<VesselDetails>, owner: Transmitter | undefined): void {
    if (hasConflict(this.details, details)) this.identityChangeTimeMs = this.position.timeMs;
    this.details = mergeDetails(this.details, details);
    if (owner) owner.ownDetails = mergeDetails(owner.ownDetails ?? UNKNOWN_DETAILS, details);
  }
}

/** A missing value never erases a known one, and a source that knows less never replaces a more specific type. */
export function mergeDetails(known: VesselDetails, reported: Partial<VesselDetails>): VesselDetails {
  const isLessSpecific =
    (reported.type === 'other' && isNil(reported.aisShipType)) ||
    (reported.type === 'passenger' && known.type === 'ferry');
  return { ...known, ...omitBy(reported, isNil), ...(isLessSpecific && { type: known.type }) };
}

function hasConflict(known: VesselDetails, reported: Partial<VesselDetails>): boolean {
  return (['name', 'lengthM'] as const).some(
    (field) => known[field] !== null && !isNil(reported[field]) && known[field] !== reported[field],
  );
}

function isLatestFix(transmitter: Transmitter, { lat, lon }: VesselPosition): boolean {
  return transmitter.position.lat === lat && transmitter.position.lon === lon;
}

/** Only a vessel under way makes a wake, so it takes precedence over one at rest. */
function isPreferred(candidate: Transmitter, shown: Transmitter): boolean {
  if (candidate.fixCount < CONFIRMATION_FIX_COUNT) return false;
  if (isFixStale(shown.position, candidate.position.timeMs) || !findCoverageRegion(shown.position))
    return true;
  if (isUnderWay(candidate.position) !== isUnderWay(shown.position)) return isUnderWay(candidate.position);
  return shown.position.timeMs <= candidate.firstTimeMs;
}
