/**
 * Returns server time minus the time of fixes that are dated `fixLeadMs` ahead of the device's clock. Android can
 * date a fix by the satellites, and such a fix needs no correction whatever the device's clock says.
 */
export function getFixClockOffsetMs(fixLeadMs: number, serverClockOffsetMs: number): number {
  const isDatedCorrectly = Math.abs(fixLeadMs - serverClockOffsetMs) < Math.abs(fixLeadMs);
  return isDatedCorrectly ? 0 : serverClockOffsetMs;
}
