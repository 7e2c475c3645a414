import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';
import type { Contact } from '@/on-water/geometry/contacts';
import { addVectors, advancePosition, getVectorMean } from '@/on-water/geometry/vectors';
import { type PlotterView, toScreenPoint, toSvgPoints } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';
import { PlotterLabel } from './PlotterLabel';

/** Zoomed out further, the label is wider than the bow zone. */
const MAX_LABELED_METERS_PER_POINT = 5;

interface FocusMarksProps {
  view: PlotterView;
  contact: Contact;
  /** Null unless the ship is the subject of the warning. */
  entryTimeS: number | null;
}

/** Marks the ship that matters most: where its zones will be at entry, and a label. */
export function FocusMarks({ view, contact, entryTimeS }: FocusMarksProps): ReactElement {
  const theme = useTheme();
  const { vessel, position } = contact;
  return (
    <>
      {entryTimeS !== null && entryTimeS > 0 && (
        <Polygon
          points={toSvgPoints(
            view,
            vessel.zoneOutline,
            advancePosition(position, vessel.velocityMPerS, entryTimeS),
          )}
          fill="none"
          stroke={theme.danger}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
          strokeWidth={1.25}
        />
      )}
      {vessel.bowZone && view.metersPerPoint <= MAX_LABELED_METERS_PER_POINT && (
        <PlotterLabel
          point={toScreenPoint(view, addVectors(position, getVectorMean(vessel.bowZone)))}
          color={theme.danger}
          fontSize={13}
        >
          KEEP OUT
        </PlotterLabel>
      )}
    </>
  );
}
