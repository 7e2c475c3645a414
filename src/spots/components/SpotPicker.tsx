import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { selectSpot, useSpots } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { MIN_TOUCH_SIZE, RADII } from '@/ui/metrics';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useIsLargeText } from '@/ui/useIsLargeText';

/** The name has one line, in a header that does not scroll. */
const MAX_FONT_SCALE = 1.5;

interface SpotPickerProps {
  spot: Spot;
  variant: 'inline' | 'pill';
  /** Where "Add a spot" goes. */
  newSpotHref?: Href;
}

/** Shows the selected spot's name and opens the list of spots to choose from. */
export function SpotPicker({ spot, variant, newSpotHref = '/new-spot' }: SpotPickerProps): ReactElement {
  const theme = useTheme();
  const spots = useSpots();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const isPill = variant === 'pill';
  // Inline, the touch target is taller than the line of text that it takes in the layout.
  const inlineMargin = isLargeText ? -7 : -12;
  const color = isPill ? 'label' : 'labelSecondary';
  return (
    <>
      <Touchable
        aria-label={`${spot.name}, change spot`}
        style={[
          styles.trigger,
          isPill
            ? [styles.pill, { backgroundColor: theme.surfaceRaised }]
            : [styles.inline, { marginVertical: inlineMargin }],
        ]}
        onPress={() => setIsOpen(true)}
      >
        <Text
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {spot.name}
        </Text>
        <Icon name="chevronDown" size={18} color={color} />
      </Touchable>
      {isOpen && (
        <Sheet title="Choose a spot" onClose={() => setIsOpen(false)}>
          <ListGroup>
            {spots.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                isSelected={id === spot.id}
                onPress={() => {
                  setIsOpen(false);
                  selectSpot(id);
                }}
              />
            ))}
          </ListGroup>
          <Button
            variant="plain"
            icon="add"
            label="Add a spot"
            onPress={() => {
              setIsOpen(false);
              router.push(newSpotHref);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  pill: { paddingLeft: 16, paddingRight: 12, borderRadius: RADII.pill },
  inline: { alignSelf: 'flex-start', zIndex: 1 },
  name: { flexShrink: 1 },
});
