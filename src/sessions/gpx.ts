import XMLBuilder from 'fast-xml-builder';
import type { Coordinate } from '@/geometry/coordinates';
import type { SharedFile } from '@/services/sharing';
import { formatVesselName } from '@/vessels/vessel-labels';
import type { TrackPoint } from './recording/track-storage';
import type { SessionOverview, WakeMet } from './session';
import { formatGpxFileName, formatSessionTitle } from './session-text';
import { removeBadFixes, splitAtGaps } from './track-statistics';

const COORDINATE_FRACTION_DIGITS = 6;

function toAttributes({ lat, lon }: Coordinate): object {
  return {
    '@_lat': lat.toFixed(COORDINATE_FRACTION_DIGITS),
    '@_lon': lon.toFixed(COORDINATE_FRACTION_DIGITS),
  };
}

/** Returns a GPX 1.1 file of the track, with a waypoint for each wake. */
export function createGpxFile(session: SessionOverview, points: TrackPoint[], wakes: WakeMet[]): SharedFile {
  const name = formatSessionTitle(session);
  const content = new XMLBuilder({ ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_version': '1.1',
      '@_creator': 'Wakefront',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name, time: session.startedAt },
      wpt: wakes.map((wake) => ({
        ...toAttributes(wake),
        time: wake.time,
        name: `Wake of ${formatVesselName(wake.vesselName, wake.vesselType)}`,
      })),
      trk: {
        name,
        trkseg: splitAtGaps(removeBadFixes(points)).map((segment) => ({
          trkpt: segment.map((point) => ({
            ...toAttributes(point),
            time: new Date(point.timeMs).toISOString(),
          })),
        })),
      },
    },
  });
  return {
    name: formatGpxFileName(session),
    content,
    mimeType: 'application/gpx+xml',
    uti: 'com.topografix.gpx',
  };
}
