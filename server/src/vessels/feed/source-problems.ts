import { sum } from 'es-toolkit';
import type { SourceHealth } from '../../reception/feed-status.schemas.js';

const MAX_CLOCK_LEAD_S = 5;
const MAX_DELAY_S = 60;
/** Radio noise corrupts a few sentences of any receiver. */
const MAX_FAULTY_SHARE = 0.1;

/** Returns a sentence for each fault of a source, with its remedy. */
export function listSourceProblems(health: SourceHealth): string[] {
  const { isConnected, lastError, delayS, clockLeadS, acceptedCount, rejectedCounts } = health;
  const recordCount = acceptedCount + sum(Object.values(rejectedCounts));
  const { invalid, wrongDate } = rejectedCounts;
  const problems: string[] = [];
  if (!isConnected) problems.push(`Not connected: ${lastError ?? 'no response yet'}.`);
  else if (recordCount === 0)
    problems.push('Nothing has arrived. Check the antenna, the sender and the firewall.');
  if (invalid > MAX_FAULTY_SHARE * recordCount) {
    problems.push(`${invalid} of ${recordCount} records are invalid. Check the format of the source.`);
  }
  if (wrongDate > MAX_FAULTY_SHARE * recordCount) {
    problems.push(
      `${wrongDate} of ${recordCount} records are dated over 10 min ahead or 14 days ago, and were rejected. Set the clock and time zone of the source.`,
    );
  }
  if (clockLeadS !== null && clockLeadS > MAX_CLOCK_LEAD_S) {
    problems.push(
      `The clock is ${clockLeadS} s ahead of this server's. Fixes are corrected; set both clocks by NTP.`,
    );
  }
  if (delayS !== null && delayS > MAX_DELAY_S) {
    problems.push(`Fixes are ${delayS} s old on arrival. The source is slow, or its clock is behind.`);
  }
  return problems;
}
