import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createReports, DOGLEG } from '../../test/support/route-prediction.js';
import { RouteLibrary } from './route-library.js';
import { ROUTE_PARAMETERS } from './route-parameters.js';
import { recordTransits } from './track-files.js';

const REPORTS = createReports(DOGLEG);
const TRANSIT = recordTransits(REPORTS)[0]!;

function findTransitIds(library: RouteLibrary, report = REPORTS[10]!) {
  return uniq(library.findVisits(report, report.cog!, report).map(({ transit }) => transit.id));
}

describe('RouteLibrary', () => {
  it('finds a transit from every point along it', () => {
    const library = new RouteLibrary();
    library.addTransit(TRANSIT);

    expect(REPORTS.filter((report) => findTransitIds(library, report).length !== 1)).toEqual([]);
  });

  it('replaces a transit that has the same id', () => {
    const library = new RouteLibrary();
    library.addTransit(TRANSIT);

    library.addTransit({ ...recordTransits(REPORTS.slice(30))[0]!, id: TRANSIT.id });

    expect(findTransitIds(library)).toEqual([]);
  });

  it('does not find a deleted transit', () => {
    const library = new RouteLibrary();
    library.addTransit(TRANSIT);

    library.deleteTransit(TRANSIT.id);

    expect(findTransitIds(library)).toEqual([]);
  });

  it('returns only the newest transits of a busy waterway', () => {
    const library = new RouteLibrary();
    const ids = range(500).map(String);

    for (const id of ids) library.addTransit({ ...TRANSIT, id });

    expect(findTransitIds(library)).toEqual(ids.slice(-ROUTE_PARAMETERS.matching.visitsPerBucket));
  });
});
