import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSpots } from '@/spots/hooks/useSpots';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { selectWidgetSpot, useWidgetSpot } from '@/widgets/widget-spot';

const INSTRUCTIONS =
  Platform.OS === 'android'
    ? ([
        {
          icon: 'widgets',
          title: 'Home screen',
          subtitle: 'Touch and hold an empty area, tap Widgets, then Wakefront.',
        },
      ] as const)
    : ([
        {
          icon: 'widgets',
          title: 'Home Screen',
          subtitle: 'Touch and hold an empty area, tap Edit, then Add Widget, and search for Wakefront.',
        },
        {
          icon: 'lock',
          title: 'Lock Screen',
          subtitle: 'Touch and hold it, tap Customize, then the area under the clock.',
        },
      ] as const);

const WIDGET_DESCRIPTIONS = [
  { icon: 'ship', title: 'Next Boat', subtitle: 'The next wake’s time and quality' },
  { icon: 'tide', title: 'Tide', subtitle: 'Height and next turn, also offline' },
  { icon: 'wind', title: 'Wind', subtitle: 'Speed, direction and the next hours' },
  { icon: 'display', title: 'Board', subtitle: 'Wakes, tide and wind together' },
] as const;

export function WidgetsScreen(): ReactElement {
  const spots = useSpots();
  const widgetSpot = useWidgetSpot();

  return (
    <Screen title="Widgets">
      {widgetSpot === 'deleted' && <Banner icon="pin" message="That spot was deleted. Pick another." />}
      {widgetSpot === 'noSpot' ? (
        <Banner
          icon="pin"
          message="Widgets show one of your spots."
          action={{ label: 'Add a spot', onPress: () => router.push('/new-spot') }}
        />
      ) : (
        <Section title="Spot" footer="Widgets use this spot’s filters and your units.">
          <ListGroup>
            {spots.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                isSelected={widgetSpot !== 'deleted' && widgetSpot.id === id}
                onPress={() => selectWidgetSpot(id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      <Section title="Add a widget">
        <ListGroup>
          {INSTRUCTIONS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
      </Section>
      <Section
        title="Four to choose from"
        footer="Your phone decides when widgets refresh: every 15 to 30 minutes at best. Check the “as of” time, and tap a widget for the live forecast."
      >
        <ListGroup>
          {WIDGET_DESCRIPTIONS.map((row) => (
            <ListRow key={row.title} {...row} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
