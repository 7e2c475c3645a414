import { compact, uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import Svg, { Defs } from 'react-native-svg';
import { getReachM, WARNING_HORIZON_S } from '@/on-water/geometry/contacts';
import { getVectorLength, scaleVector } from '@/on-water/geometry/vectors';
import { getMetersPerPointAtLevel, usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { type Area, createPlotterView, getViewRadiusPt } from '@/on-water/plotter-view';
import { getNearestShip, type TrafficSnapshot } from '@/on-water/traffic-snapshot';
import { getBestMeeting } from '@/on-water/wake-meetings';
import type { ZoneWarning } from '@/on-water/warnings/find-warnings';
import type { Size } from '@/services/map';
import { useTheme } from '@/ui/theme';
import { FocusMarks } from './FocusMarks';
import { MeetPoints } from './MeetPoints';
import { OwnBoat } from './OwnBoat';
import { PlotterChart } from './PlotterChart';
import { ScaleBar } from './ScaleBar';
import { ShipHull } from './ShipHull';
import { ShipPointer } from './ShipPointer';
import { ShipWake } from './ShipWake';
import { ShipZones, ZoneHatchPattern } from './ShipZones';
import { SpotMarks } from './SpotMarks';
import { WaitBands } from './WaitBands';

/** Every ship this near is kept in the clear area, or else gets a pointer. */
const NEAR_RANGE_M = 1000;

interface PlotterProps {
  size: Size;
  clearArea: Area;
  snapshot: TrafficSnapshot;
  zoneWarning: ZoneWarning | null;
  isPositionLost: boolean;
}

export function Plotter({
  size,
  clearArea,
  snapshot,
  zoneWarning,
  isPositionLost,
}: PlotterProps): ReactElement {
  const theme = useTheme();
  const { themeName, isCourseUp, zoomLevel } = usePlotterSettings();
  const { boat, contacts, waitBands } = snapshot;
  const meetings = isPositionLost ? [] : snapshot.wakeMeetings;
  const best = getBestMeeting(meetings);
  const threat = contacts.find(({ vessel }) => vessel.mmsi === zoneWarning?.vessel.mmsi);
  const nearShips = contacts.filter(
    ({ vessel, distanceM }) => !vessel.isSmallCraft && distanceM <= NEAR_RANGE_M,
  );
  const keyShips = uniq(compact([threat, ...nearShips, getNearestShip(snapshot), best?.contact]));
  const [focus] = keyShips;

  const view = createPlotterView(
    {
      ...size,
      clearArea,
      metersPerPoint: getMetersPerPointAtLevel(zoomLevel),
      upBearingDeg: isCourseUp ? (boat.courseDeg ?? 0) : 0,
    },
    [
      ...keyShips.map(({ position }) => position),
      ...meetings.map(({ timeS }) => scaleVector(boat.velocity, timeS)),
    ],
  );
  const viewRadiusM = getViewRadiusPt(view) * view.metersPerPoint;
  const visibleContacts = contacts.filter(
    (contact) => getVectorLength(contact.position) <= viewRadiusM + getReachM(contact),
  );
  const entryTimeS = threat && zoneWarning && !isPositionLost ? zoneWarning.entryTimeS : null;
  const trackDurationS = entryTimeS ?? Math.max(WARNING_HORIZON_S, ...meetings.map(({ timeS }) => timeS));

  // Land covers wakes, which it stops, but never a zone: the shoreline is too coarse to be trusted over a ship.
  return (
    <Svg width={size.width} height={size.height}>
      <Defs>
        <ZoneHatchPattern />
      </Defs>
      {contacts.map((contact) => (
        <ShipWake
          key={contact.vessel.mmsi}
          view={view}
          contact={contact}
          isBest={contact === best?.contact}
        />
      ))}
      {!zoneWarning && !isPositionLost && <WaitBands view={view} bandsByWake={waitBands} />}
      <PlotterChart view={view} center={boat.position} />
      <SpotMarks view={view} center={boat.position} />
      {visibleContacts.map((contact) => (
        <ShipZones
          key={contact.vessel.mmsi}
          view={view}
          contact={contact}
          isHatched={themeName === 'night'}
        />
      ))}
      {visibleContacts.map((contact) => (
        <ShipHull key={contact.vessel.mmsi} view={view} contact={contact} />
      ))}
      {focus && <FocusMarks view={view} contact={focus} entryTimeS={entryTimeS} />}
      {keyShips.map((contact) => (
        <ShipPointer
          key={contact.vessel.mmsi}
          view={view}
          contact={contact}
          color={
            contact === threat
              ? theme.danger
              : contact === best?.contact
                ? theme.accent
                : theme.labelSecondary
          }
        />
      ))}
      <ScaleBar view={view} />
      <OwnBoat
        view={view}
        boat={boat}
        trackDurationS={trackDurationS}
        hasZoneWarning={zoneWarning !== null}
        isPositionLost={isPositionLost}
      >
        <MeetPoints view={view} meetings={meetings} boatVelocity={boat.velocity} />
      </OwnBoat>
    </Svg>
  );
}
