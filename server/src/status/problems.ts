import type { StatusReport } from './status.schemas.js';

const MAX_SOURCE_AGE_S = 300;
const MAX_ALERT_DELAY_S = 60;
const MIN_TIMETABLE_DAYS = 7;
const DAY_S = 86_400;

/** Returns a sentence for each fault that the operator should act on. */
export function findProblems({ sources, regions, timetables, wind, alerts }: StatusReport): string[] {
  const problems = [...sources.flatMap(findSourceProblem), ...timetables.flatMap(findTimetableProblem)];
  // An operator need not cover every region, so one that was never heard is no fault.
  for (const { id, status } of regions) {
    if (status === 'delayed') problems.push(`Region ${id} is no longer heard`);
  }
  if (!wind || !alerts) problems.push('The database does not respond');
  if (wind?.lastError) problems.push(`The wind source fails: ${wind.lastError}`);
  if (wind?.isOverBudget) problems.push('The wind budget is spent, so some spots get no new forecast');
  if (alerts?.gatewayError) problems.push(`The push gateway fails: ${alerts.gatewayError}`);
  if ((alerts?.lastCycleAgeS ?? 0) > MAX_ALERT_DELAY_S) {
    problems.push(`No alert cycle has completed in ${MAX_ALERT_DELAY_S} s`);
  }
  if ((alerts?.maxDeliveryDelayS ?? 0) > MAX_ALERT_DELAY_S) {
    problems.push(`A push took over ${MAX_ALERT_DELAY_S} s to reach the gateway`);
  }
  return problems;
}

function findSourceProblem({
  name,
  isConnected,
  lastError,
  ageS,
}: StatusReport['sources'][number]): string[] {
  if (!isConnected) return [`Source ${name} is not connected${lastError ? `: ${lastError}` : ''}`];
  if (ageS === null || ageS > MAX_SOURCE_AGE_S) {
    return [`Source ${name} has sent no position inside coverage in ${MAX_SOURCE_AGE_S} s`];
  }
  return [];
}

function findTimetableProblem({ agencyName, expiresInS }: StatusReport['timetables'][number]): string[] {
  if (expiresInS <= 0) return [`The timetable of ${agencyName} has expired`];
  if (expiresInS < MIN_TIMETABLE_DAYS * DAY_S) {
    return [`The timetable of ${agencyName} expires within ${MIN_TIMETABLE_DAYS} days`];
  }
  return [];
}
