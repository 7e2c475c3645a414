import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Coordinate, formatCoordinate } from '@/geometry/coordinates';
import { useServices } from '@/services/services';
import { useSelectedSpot } from '@/spots/hooks/useSpots';
import { Banner } from '@/ui/Banner';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { RoundButton } from '@/ui/RoundButton';
import { Section } from '@/ui/Section';
import { useTheme } from '@/ui/theme';

interface LocationFieldProps {
  value: Coordinate | null;
  onChange: (value: Coordinate | null) => void;
}

export function LocationField({ value, onChange }: LocationFieldProps): ReactElement {
  const theme = useTheme();
  const { location, dialogs } = useServices();
  const spot = useSelectedSpot();
  const lookup = useMutation({
    mutationFn: async () =>
      (await location.requestPermission()) === 'granted' ? location.getCurrentPosition() : null,
    onSuccess: onChange,
  });

  if (value) {
    return (
      <Section title="Location" footer="Sent with your message.">
        <ListGroup>
          <ListRow
            icon="pin"
            title={formatCoordinate(value)}
            trailing={
              <RoundButton
                variant="plain"
                icon="clear"
                iconColor="labelSecondary"
                label="Remove location"
                style={styles.remove}
                onPress={() => onChange(null)}
              />
            }
          />
        </ListGroup>
      </Section>
    );
  }
  return (
    <Section title="Location (optional)">
      <ListGroup>
        <ListRow
          icon="location"
          title="Use my location"
          disabled={lookup.isPending}
          trailing={lookup.isPending && <ActivityIndicator color={theme.accent} />}
          onPress={() => lookup.mutate()}
        />
        {spot && (
          <ListRow
            icon="pin"
            title={`Use ${spot.name}`}
            trailing={null}
            onPress={() => onChange({ lat: spot.lat, lon: spot.lon })}
          />
        )}
      </ListGroup>
      {lookup.data === null && (
        <Banner
          icon="locationOff"
          message="Location is off. Allow it, or name the place in your message."
          action={{ label: 'Settings', onPress: dialogs.openAppSettings }}
        />
      )}
      {lookup.isError && (
        <Banner icon="locationOff" message="Can’t find you. Name the place in your message." />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the row's padding.
  remove: { marginVertical: -8, marginRight: -10 },
});
