import { type ReactElement, type ReactNode, useId } from 'react';
import { Defs, G, LinearGradient, Path, Polyline, Stop } from 'react-native-svg';
import { usePredictedRoute } from '@/chart/hooks/usePredictedRoute';
import type { Prediction } from '@/forecast/prediction';
import { snapBounds } from '@/map/bounds';
import { getMetersPerPoint, getViewportBounds, projectCoordinate, type Viewport } from '@/map/projection';
import { useTheme } from '@/ui/theme';
import { createHullPath } from '@/vessels/components/HullSymbol';
import { useTraffic } from '@/vessels/hooks/useTraffic';
import { useWakeModel } from '@/vessels/hooks/useWakeModel';
import { getVesselCoordinate, hasWake, VESSEL_COLORS } from '@/vessels/vessel';
import { getHullSize, getWakeLengthPt } from '@/vessels/vessel-symbol';
import { createWakeShape } from '@/vessels/wake-shape';

interface SpotMapShipsProps {
  viewport: Viewport;
  /** That of the headline. */
  wake: Prediction | undefined;
  isActive: boolean;
  /** The land, which is drawn over the wakes and under the hulls. */
  children: ReactNode;
}

/** The ships that are making a wake now, and the route of the headline's ship, for an `Svg` of the viewport's size. */
export function SpotMapShips({ viewport, wake, isActive, children }: SpotMapShipsProps): ReactElement {
  const theme = useTheme();
  const gradientId = useId();
  const wakeModel = useWakeModel();
  // The response also becomes the chart's offline picture, so it covers a whole screen.
  const bounds = snapBounds(getViewportBounds({ ...viewport, height: 2 * viewport.width }));
  const traffic = useTraffic(bounds, isActive);
  const headlineMmsi = wake?.mmsi ?? null;
  const route = usePredictedRoute(traffic.isCurrent ? headlineMmsi : null, isActive);
  const metersPerPoint = getMetersPerPoint(viewport);
  const ships = traffic.vessels
    .filter((vessel) => traffic.isCurrent && !vessel.isStale && hasWake(vessel))
    .map((vessel) => {
      const { x, y } = projectCoordinate(viewport, getVesselCoordinate(vessel, traffic.receivedAtMs));
      return { vessel, transform: `translate(${x} ${y}) rotate(${vessel.cog})` };
    });

  return (
    <>
      {wakeModel &&
        ships.map(({ vessel, transform }) => {
          const isHeadline = vessel.mmsi === headlineMmsi;
          const lengthPt = getWakeLengthPt(
            wakeModel,
            vessel,
            metersPerPoint,
            isHeadline ? wake?.distanceM : 0,
          );
          const { portTip, starboardTip } = createWakeShape(wakeModel, lengthPt, 0);
          const id = `${gradientId}-${vessel.mmsi}`;
          const color = theme[isHeadline ? 'accent' : VESSEL_COLORS[vessel.type]];
          return (
            <G key={vessel.mmsi} transform={transform} opacity={isHeadline ? 1 : 0.6}>
              <Defs>
                <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={lengthPt}>
                  <Stop offset={0.3} stopColor={color} stopOpacity={1} />
                  <Stop offset={1} stopColor={color} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              <Path
                d={`M${portTip.x} ${portTip.y}L0 0L${starboardTip.x} ${starboardTip.y}`}
                fill={`url(#${id})`}
                fillOpacity={0.15}
                stroke={`url(#${id})`}
                strokeWidth={1.4}
              />
            </G>
          );
        })}
      {children}
      {route && (
        <Polyline
          points={route
            .map((coordinate) => projectCoordinate(viewport, coordinate))
            .flatMap(({ x, y }) => [x, y])}
          fill="none"
          stroke={theme.accent}
          strokeWidth={1.5}
          strokeDasharray={[3, 5]}
        />
      )}
      {ships.map(({ vessel, transform }) => (
        <Path
          key={vessel.mmsi}
          d={createHullPath(getHullSize(vessel, metersPerPoint))}
          transform={transform}
          fill={theme[VESSEL_COLORS[vessel.type]]}
          stroke={theme.background}
        />
      ))}
    </>
  );
}
