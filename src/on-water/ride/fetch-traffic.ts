import { round } from 'es-toolkit';
import { requestApi } from '@/api/client';
import { getServerClockOffsetMs } from '@/api/server-clock';
import type { Coordinate } from '@/geometry/coordinates';
import type { OnWaterVessel, Traffic } from '@/on-water/types';

/** About 100 m, which is enough to choose the ships. The exact position stays on the device. */
const POSITION_DECIMAL_COUNT = 3;

export async function fetchTraffic({ lat, lon }: Coordinate, signal: AbortSignal): Promise<Traffic> {
  const query = { lat: round(lat, POSITION_DECIMAL_COUNT), lon: round(lon, POSITION_DECIMAL_COUNT) };
  const sentAtMs = Date.now();
  const { feedStatus, serverTime, vessels } = await requestApi('get', '/on-water/traffic', { query, signal });
  const receivedAtMs = Date.now();
  const serverClockOffsetMs = getServerClockOffsetMs(serverTime, sentAtMs, receivedAtMs);
  return { feedStatus, vessels: vessels as OnWaterVessel[], receivedAtMs, serverClockOffsetMs };
}
