import type { ReactElement } from 'react';
import Svg, { Defs } from 'react-native-svg';
import { getReachM } from '@/on-water/geometry/contacts';
import { getVectorLength } from '@/on-water/geometry/vectors';
import { getMetersPerPointAtLevel, usePlotterSettings } from '@/on-water/hooks/usePlotterSettings';
import { type Area, createPlotterView, getViewRadiusPt } from '@/on-water/plotter-view';
import type { Situation } from '@/on-water/situation';
import type { ZoneWarning } from '@/on-water/warnings/find-warnings';
import type { Size } from '@/services/map';
import { FocusMarks } from './FocusMarks';
import { OwnBoat } from './OwnBoat';
import { PlotterShoreline } from './PlotterShoreline';
import { ScaleBar } from './ScaleBar';
import { ShipHull } from './ShipHull';
import { ShipWake } from './ShipWake';
import { ShipZones, ZoneHatchPattern } from './ShipZones';
import { WaitBands } from './WaitBands';

interface PlotterProps {
  size: Size;
  clearArea: Area;
  situation: Situation;
  zoneWarning: ZoneWarning | null;
  isPositionLost: boolean;
}

export function Plotter({
  size,
  clearArea,
  situation,
  zoneWarning,
  isPositionLost,
}: PlotterProps): ReactElement {
  const { isNight, isCourseUp, zoomLevel } = usePlotterSettings();
  const { boat, contacts, featuredContact, waitBands } = situation;
  const threat = contacts.find(({ vessel }) => vessel.mmsi === zoneWarning?.vessel.mmsi);
  const focus = threat ?? featuredContact;
  const view = createPlotterView(
    {
      ...size,
      clearArea,
      metersPerPoint: getMetersPerPointAtLevel(zoomLevel),
      upBearingDeg: isCourseUp ? (boat.courseDeg ?? 0) : 0,
    },
    focus?.position ?? null,
  );
  const viewRadiusM = getViewRadiusPt(view) * view.metersPerPoint;
  const visibleContacts = contacts.filter(
    (contact) => getVectorLength(contact.position) <= viewRadiusM + getReachM(contact),
  );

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
          isFeatured={contact === featuredContact}
        />
      ))}
      <WaitBands view={view} bands={waitBands} />
      <PlotterShoreline view={view} center={boat.position} />
      {visibleContacts.map((contact) => (
        <ShipZones key={contact.vessel.mmsi} view={view} contact={contact} isHatched={isNight} />
      ))}
      {visibleContacts.map((contact) => (
        <ShipHull key={contact.vessel.mmsi} view={view} contact={contact} />
      ))}
      {focus && (
        <FocusMarks
          view={view}
          contact={focus}
          entryTimeS={threat && zoneWarning ? zoneWarning.entryTimeS : null}
        />
      )}
      <ScaleBar view={view} />
      <OwnBoat view={view} situation={situation} zoneWarning={zoneWarning} isPositionLost={isPositionLost} />
    </Svg>
  );
}
