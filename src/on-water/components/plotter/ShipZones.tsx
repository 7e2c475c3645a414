import type { ReactElement } from 'react';
import { Circle, G, Line, Pattern, Polygon } from 'react-native-svg';
import type { Contact } from '@/on-water/geometry/contacts';
import { type PlotterView, toScreenPoint, toSvgPoints } from '@/on-water/plotter-view';
import { useTheme } from '@/ui/theme';

const HATCH_PATTERN_ID = 'zoneHatch';

/** Put it in the `Defs` of an `Svg` whose zones are hatched. */
export function ZoneHatchPattern(): ReactElement {
  const theme = useTheme();
  return (
    <Pattern id={HATCH_PATTERN_ID} patternUnits="userSpaceOnUse" width={10} height={10}>
      <Line x1={0} y1={10} x2={10} y2={0} stroke={theme.danger} strokeOpacity={0.7} strokeWidth={1.25} />
    </Pattern>
  );
}

interface ShipZonesProps {
  view: PlotterView;
  contact: Contact;
  /** For when red alone does not set a zone apart. */
  isHatched: boolean;
}

export function ShipZones({ view, contact, isHatched }: ShipZonesProps): ReactElement {
  const theme = useTheme();
  const { vessel, position, marginM } = contact;
  const points = toSvgPoints(view, vessel.zoneOutline, position);
  const center = toScreenPoint(view, position);
  return (
    <>
      {vessel.securityRadiusM !== null && (
        <Circle
          cx={center.x}
          cy={center.y}
          r={vessel.securityRadiusM / view.metersPerPoint}
          fill="none"
          stroke={theme.warning}
          strokeOpacity={0.8}
          strokeDasharray="8 7"
          strokeWidth={1.5}
        />
      )}
      {/* The shading is exactly what the warnings test: a round-joined stroke adds the margin for the fix's age. */}
      <G
        opacity={0.2}
        fill={theme.danger}
        stroke={theme.danger}
        strokeLinejoin="round"
        strokeWidth={(2 * marginM) / view.metersPerPoint}
      >
        {vessel.warningZones.map(({ kind, polygon }) => (
          <Polygon key={kind} points={toSvgPoints(view, polygon, position)} />
        ))}
      </G>
      <Polygon
        points={points}
        fill={isHatched ? `url(#${HATCH_PATTERN_ID})` : 'none'}
        stroke={theme.danger}
        strokeLinejoin="round"
        strokeWidth={2}
      />
    </>
  );
}
