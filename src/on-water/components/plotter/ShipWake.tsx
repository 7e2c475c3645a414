import { range } from 'es-toolkit';
import { lineInterpolate } from 'geometric';
import type { ReactElement } from 'react';
import { G, Path, Polygon, Polyline } from 'react-native-svg';
import type { Contact } from '@/on-water/geometry/contacts';
import { getVectorLength, scaleVector, type Vector, ZERO_VECTOR } from '@/on-water/geometry/vectors';
import { type PlotterView, toSvgPoints } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';

const CREST_SPACING_PT = 52;
const CREST_LENGTH_PT = 18;
const MAX_CREST_COUNT = 60;

/** Returns short marks along the line to `lineEnd`, each pointing at the other line. */
function getCrests(lineEnd: Vector, otherEnd: Vector, metersPerPoint: number): Vector[][] {
  const step = (CREST_SPACING_PT * metersPerPoint) / getVectorLength(lineEnd);
  return range(2, Math.min(MAX_CREST_COUNT, Math.max(2, Math.floor(1 / step)))).map((index) => {
    const start = scaleVector(lineEnd, index * step);
    const end = lineInterpolate([start, scaleVector(otherEnd, index * step)])(
      CREST_LENGTH_PT / (CREST_SPACING_PT * index),
    );
    return [start, end];
  });
}

interface ShipWakeProps {
  view: PlotterView;
  contact: Contact;
  isBest: boolean;
}

export function ShipWake({ view, contact, isBest }: ShipWakeProps): ReactElement | null {
  const theme = useTheme();
  const { vessel, position, wakeFormedFraction } = contact;
  const [portEnd, starboardEnd] =
    vessel.wake?.lineEnds.map((end) => scaleVector(end, wakeFormedFraction)) ?? [];
  if (!portEnd || !starboardEnd || wakeFormedFraction === 0) return null;

  const points = toSvgPoints(view, [portEnd, ZERO_VECTOR, starboardEnd], position);
  const crestPath = [
    ...getCrests(portEnd, starboardEnd, view.metersPerPoint),
    ...getCrests(starboardEnd, portEnd, view.metersPerPoint),
  ]
    .map((crest) => `M${toSvgPoints(view, crest, position)}`)
    .join('');
  const color = isBest ? theme.accent : theme.labelSecondary;
  return (
    <G opacity={isBest ? 1 : 0.65}>
      <Polygon points={points} fill={color} fillOpacity={isBest ? 0.11 : 0.06} />
      <Polyline points={points} fill="none" stroke={color} strokeOpacity={0.85} strokeWidth={1.75} />
      {isBest && <Path d={crestPath} stroke={color} strokeOpacity={0.5} strokeWidth={1.25} />}
    </G>
  );
}
