import { capitalize } from 'es-toolkit';
import { formatClockTime, getTimeZone } from '../common/time-zones.js';
import { METERS_PER_FOOT, MINUTE_MS, SECOND_MS } from '../common/units.js';
import type { PushMessage } from './push-sender.js';

/** Words without a vowel (MSC, WSF), carriers' initials and Roman numerals, as in the app. */
const ABBREVIATION_PATTERN = /^(?:[^AEIOUY]+|APL|CMA|MOL|NYK|OOCL|USNS|USCGC|USS|YM|[IVX]+)$/;

export const HEIGHT_UNITS = ['ft', 'm'] as const;

export type HeightUnit = (typeof HEIGHT_UNITS)[number];

/** One alert for one device. */
export interface AlertDelivery {
  token: string;
  heightUnit: HeightUnit;
  spotId: string;
  spotName: string;
  lat: number;
  lon: number;
  predictionId: string;
  mmsi: number;
  vesselName: string | null;
  arrivalTime: Date;
  leaveTime: Date | null;
  /** The rule's zone. A clock time names the spot's zone if that differs. */
  timeZone: string;
  quality: number;
  heightM: number;
  isPossible: boolean;
}

/** Counts the minutes from `nowMs`, so that a late or retried alert still tells the true time. */
export function createAlertMessage(delivery: AlertDelivery, nowMs: number): PushMessage {
  const { token, spotId, spotName, predictionId, mmsi, arrivalTime, leaveTime, quality } = delivery;
  const remainingMs = (leaveTime ?? arrivalTime).getTime() - nowMs;
  const remainingMin = Math.max(1, Math.round(remainingMs / MINUTE_MS));
  const formatTime = (time: Date): string =>
    formatClockTime(time.getTime(), getTimeZone(delivery), delivery.timeZone);
  const headline = leaveTime ? `Leave by ${formatTime(leaveTime)}` : formatTime(arrivalTime);
  const wake = leaveTime ? `wake at ${formatTime(arrivalTime)}` : 'wake';
  const prefix = delivery.isPossible ? 'Possible · ' : '';
  const vesselName = delivery.vesselName ? formatVesselName(delivery.vesselName) : null;
  return {
    token,
    // The time comes first because a lock screen truncates a long title.
    title: `${headline}, in ${remainingMin} min · ${spotName}`,
    body: `${prefix}Quality ${quality} ${wake}, about ${formatHeight(delivery)}, from ${vesselName ?? 'an unnamed ship'}`,
    data: {
      kind: 'wake-alert',
      spotId,
      predictionId,
      mmsi,
      vesselName,
      arrivalTime: arrivalTime.toISOString(),
    },
    timeToLiveS: Math.ceil(remainingMs / SECOND_MS),
  };
}

/** Uses the app's precision, so that the push and the spot's screen agree. */
function formatHeight({ heightM, heightUnit }: AlertDelivery): string {
  return heightUnit === 'ft' ? `${(heightM / METERS_PER_FOOT).toFixed(1)} ft` : `${heightM.toFixed(2)} m`;
}

/** AIS carries names in capitals. A name that already has lowercase letters is kept as it is. */
function formatVesselName(name: string): string {
  if (name !== name.toUpperCase()) return name;
  return name.replace(/[A-Z][A-Z']*/g, (word) => (ABBREVIATION_PATTERN.test(word) ? word : capitalize(word)));
}
