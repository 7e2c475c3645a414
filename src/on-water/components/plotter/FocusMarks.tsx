import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '@/ui/theme';
import type { Contact } from '../../geometry/contacts';
import { addVectors, getVectorBearingDeg, getVectorMean } from '../../geometry/vectors';
import { findEdgePoint, type PlotterView, toScreenPoint } from '../../plotter-view';
import { PlotterLabel } from './PlotterLabel';

/** Zoomed out further, the label is wider than the bow zone. */
const MAX_LABELLED_METERS_PER_POINT = 5;
const POINTER_PADDING_PT = 16;

interface FocusMarksProps {
  view: PlotterView;
  contact: Contact;
  isThreat: boolean;
}

/** Labels the bow zone of the ship that matters most, and points at that ship when it is off screen. */
export function FocusMarks({ view, contact, isThreat }: FocusMarksProps): ReactElement {
  const theme = useTheme();
  const { vessel, position } = contact;
  const edgePoint = findEdgePoint(view, toScreenPoint(view, position), POINTER_PADDING_PT);
  const pointerAngleDeg = getVectorBearingDeg(position) - view.upBearingDeg;
  return (
    <>
      {vessel.bowZone && view.metersPerPoint <= MAX_LABELLED_METERS_PER_POINT && (
        <PlotterLabel
          point={toScreenPoint(view, addVectors(position, getVectorMean(vessel.bowZone)))}
          color={theme.danger}
          fontSize={13}
        >
          KEEP OUT
        </PlotterLabel>
      )}
      {edgePoint && (
        <Path
          d="M-10 6L0-6L10 6"
          transform={`translate(${edgePoint.x} ${edgePoint.y}) rotate(${pointerAngleDeg})`}
          fill="none"
          stroke={isThreat ? theme.danger : theme.labelSecondary}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={4}
        />
      )}
    </>
  );
}
