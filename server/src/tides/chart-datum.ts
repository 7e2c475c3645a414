import type { Station } from '@neaps/tide-database';

/** The median height of Canada's published chart datum above the lowest astronomical tide (LAT). */
const CANADIAN_DATUM_ABOVE_LAT_M = { pacific: 0.11, elsewhere: 0.04 };
const MAX_PACIFIC_LONGITUDE_DEG = -120;
/** A gauge whose zero is farther than this from the estimated chart datum was leveled to another reference. */
const MAX_GAUGE_ZERO_DEVIATION_M = 0.3;

/** Returns the height of mean sea level, about which the constituents oscillate, above chart datum. */
export function getDatumOffsetM(station: Station): number | null {
  const chartDatumM = getChartDatumM(station);
  return station.datums.MSL === undefined || chartDatumM === undefined
    ? null
    : station.datums.MSL - chartDatumM;
}

/**
 * Returns the height above chart datum of the zero of tide filters, which is the database's own datum. It is
 * about 0.35 m in Canada and 0 elsewhere. Filters are stored on devices and sent by every release of the app, so
 * their zero cannot move with a correction of the chart datum.
 */
export function getFilterDatumM(station: Station): number {
  return (getDatabaseDatumM(station) ?? 0) - (getChartDatumM(station) ?? 0);
}

function getDatabaseDatumM({ datums, chart_datum: datumName }: Station): number | undefined {
  return datumName ? datums[datumName] : undefined;
}

/**
 * Canada's chart datum is a fixed benchmark, lower than the LLWLT that the database computes from constituents.
 * Its gauges report heights above that benchmark, so it is the zero of datums that were derived from observations.
 */
function getChartDatumM(station: Station): number | undefined {
  const lowestTideM = station.datums.LAT;
  if (station.chart_datum !== 'LLWLT' || lowestTideM === undefined) return getDatabaseDatumM(station);
  const coast = station.longitude < MAX_PACIFIC_LONGITUDE_DEG ? 'pacific' : 'elsewhere';
  const estimateM = lowestTideM + CANADIAN_DATUM_ABOVE_LAT_M[coast];
  const isGaugeZero =
    station.datums_source === 'observed' && Math.abs(estimateM) <= MAX_GAUGE_ZERO_DEVIATION_M;
  return isGaugeZero ? 0 : estimateM;
}
