import { type ReactElement, useState } from 'react';
import { formatCompassPoint } from '@/geometry/compass';
import { updateSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { useTides } from '@/tides/hooks/useTides';
import { describeDatum } from '@/tides/station-text';
import type { CurrentTimeline } from '@/tides/tide-timeline';
import { preventLineBreaks } from '@/ui/line-breaks';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Section } from '@/ui/Section';
import { useUnitFormat } from '@/units/useUnits';
import { StationPicker } from './StationPicker';

/** Names the stations behind a spot's tide and current, and opens the choice of tide station. */
export function StationSection({ spot }: { spot: Spot }): ReactElement | null {
  const { timeline, error } = useTides(spot);
  const { formatDistance } = useUnitFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A station that was chosen on another device can arrive without its tide.
  if (timeline === undefined && error && spot.tideStationId !== null) {
    return (
      <Section title="Stations">
        <ListGroup>
          <ListRow
            icon="tide"
            title="Use the nearest tide station"
            subtitle="The chosen station’s tide isn’t saved on this device."
            onPress={() => updateSpot(spot.id, { tideStationId: null })}
          />
        </ListGroup>
      </Section>
    );
  }
  if (!timeline) return null;

  const { station, current } = timeline;
  const describeDistance = (distanceM: number): string =>
    preventLineBreaks(`${formatDistance(distanceM).text} away`);
  const footer = [
    `Heights are above ${describeDatum(station.datum)}. Times are local to the spot. Weather and river flow can shift both. Not for navigation.`,
    `Tide data: ${station.source}. ${station.attribution}`,
  ].join('\n\n');
  return (
    <Section title="Stations" footer={footer}>
      <ListGroup>
        <ListRow
          icon="tide"
          title={station.name}
          subtitle={`Tide station · ${describeDistance(station.distanceM)}`}
          onPress={() => setIsPickerOpen(true)}
        />
        {current && (
          <ListRow
            icon="wave"
            title={current.station.name}
            subtitle={`Current station · ${describeDistance(current.station.distanceM)}${describeFlow(current)}`}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <StationPicker spot={spot} stationId={station.id} onClose={() => setIsPickerOpen(false)} />
      )}
    </Section>
  );
}

function describeFlow({ floodDirectionDeg, ebbDirectionDeg }: CurrentTimeline): string {
  if (floodDirectionDeg === null || ebbDirectionDeg === null) return '';
  return `\nFloods ${formatCompassPoint(floodDirectionDeg)}, ebbs ${formatCompassPoint(ebbDirectionDeg)}`;
}
