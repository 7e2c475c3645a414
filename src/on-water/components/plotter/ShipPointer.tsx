import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { Contact } from '@/on-water/geometry/contacts';
import { getVectorBearingDeg } from '@/on-water/geometry/vectors';
import { findEdgePoint, type PlotterView, toScreenPoint } from '@/on-water/plotter-view';

const PADDING_PT = 14;

interface ShipPointerProps {
  view: PlotterView;
  contact: Contact;
  color: string;
}

/** Points at a ship that is off screen or under a panel, from the edge of the clear area. */
export function ShipPointer({ view, contact: { position }, color }: ShipPointerProps): ReactElement | null {
  const edgePoint = findEdgePoint(view, toScreenPoint(view, position), PADDING_PT);
  if (!edgePoint) return null;
  return (
    <Path
      d="M-10 6L0-6L10 6"
      transform={`translate(${edgePoint.x} ${edgePoint.y}) rotate(${getVectorBearingDeg(position) - view.upBearingDeg})`}
      fill="none"
      stroke={color}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={4}
    />
  );
}
