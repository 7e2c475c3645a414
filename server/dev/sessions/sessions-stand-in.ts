import { sortBy } from 'es-toolkit';
import { AccountsService } from '../../src/accounts/accounts.service.js';
import { type Coordinate, getDistanceM } from '../../src/common/geometry.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/common/units.js';
import { SessionUploadService } from '../../src/sessions/session-upload.service.js';
import { SessionsRepository } from '../../src/sessions/sessions.repository.js';
import { SessionsService } from '../../src/sessions/sessions.service.js';
import { parseJsonRecord } from '../../src/vessels/feed/json-record.js';
import { VesselRepository } from '../../src/vessels/vessel-repository.js';
import { VesselTracker } from '../../src/vessels/vessel-tracker.js';
import { getFleetRecords } from '../feed/fleet.js';
import type { StandIn, StandInContext } from '../stand-in.js';
import { createBatches } from './batches.js';
import { SAMPLE_RIDES, type SampleRide, simulateRide } from './sample-rides.js';

/** Late morning in Seattle. */
const START_TIME_OF_DAY_MS = 19 * HOUR_MS + 4 * MINUTE_MS;
const TRAFFIC_RADIUS_M = 15_000;
const TICKED_WAKE_COUNT = 2;

/** Uploads a few rides among the sample fleet, so that their wakes and badges come from the real rules. */
export function createSessionsStandIn({ hasSampleHistory, getApp, clock }: StandInContext): StandIn {
  async function seedTraffic(center: Coordinate, endMs: number): Promise<void> {
    const tracker = new VesselTracker();
    for (const record of getFleetRecords(0, endMs)) {
      const report = parseJsonRecord(record);
      if (report?.position && getDistanceM(report.position, center) <= TRAFFIC_RADIUS_M)
        tracker.applyReport(report);
    }
    await getApp().get(VesselRepository).saveChanges(tracker.takeChanges());
  }

  async function seedRide(ride: SampleRide): Promise<void> {
    const app = getApp();
    const user = await app.get(AccountsService).findUser(ride.handle);
    if (!user || (await app.get(SessionsRepository).hasSession(ride.id))) return;

    const dayStartMs = (Math.floor(clock.getTimeMs() / DAY_MS) - ride.daysAgo) * DAY_MS;
    const fixes = simulateRide(ride, dayStartMs + START_TIME_OF_DAY_MS);
    await seedTraffic(ride.launch, fixes.at(-1)?.timeMs ?? dayStartMs);

    const uploads = app.get(SessionUploadService);
    const batches = createBatches(ride.id, fixes);
    for (const batch of batches) await uploads.storeBatch(user.id, batch);
    const { wakes } = await uploads.endSession(user.id, ride.id, { batchCount: batches.length });

    const sessions = app.get(SessionsService);
    await sessions.setPublic(user.id, ride.id, ride.isPublic);
    for (const wake of sortBy(wakes, ['heightM']).slice(-TICKED_WAKE_COUNT))
      await sessions.tickWake(user.id, wake.id, true);
  }

  async function seedData(): Promise<string[]> {
    for (const ride of sortBy(SAMPLE_RIDES, ['daysAgo']).reverse()) await seedRide(ride);
    return [];
  }

  return hasSampleHistory ? { seedData } : {};
}
