import type { ReactElement } from 'react';
import { Polygon } from 'react-native-svg';
import { type Contact, hasUncertainPosition } from '@/on-water/geometry/contacts';
import { type PlotterView, toSvgPoints } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';
import { VESSEL_COLORS } from '@/vessels/vessel';

export function ShipHull({ view, contact }: { view: PlotterView; contact: Contact }): ReactElement {
  const theme = useTheme();
  const { vessel, position } = contact;
  const color = theme[hasUncertainPosition(contact) ? 'inactiveVessel' : VESSEL_COLORS[vessel.type]];
  // The stroke keeps a hull visible when it is under a point wide.
  return (
    <Polygon
      points={toSvgPoints(view, vessel.hullOutline, position)}
      fill={color}
      stroke={color}
      strokeLinejoin="round"
      strokeWidth={2}
    />
  );
}
