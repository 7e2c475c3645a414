import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requestApi } from '@/api/client';
import { useOutlook } from '@/forecast/hooks/usePredictions';
import { isRideable } from '@/forecast/prediction';
import { formatCoordinate } from '@/geometry/coordinates';
import type { DraftPin } from '@/new-spot/draft-pin';
import { Banner } from '@/ui/Banner';
import { CardColorContext } from '@/ui/Card';
import { preventLineBreaks } from '@/ui/line-breaks';
import { MAX_CONTENT_WIDTH, PAGE_MARGIN, RADII } from '@/ui/metrics';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useIsLargeText } from '@/ui/useIsLargeText';
import { formatCount } from '@/units/counts';
import { PreviewWakes } from './PreviewWakes';
import { SaveSpotButton } from './SaveSpotButton';

/** The panel has half of the screen, and the details must leave room for the first wake. */
const MAX_DETAILS_FONT_SCALE = 1.5;

/** The panel under a pin that is not saved yet: what it is, and the wakes of the next three hours. */
export function PinPreview({ pin, maxHeight }: { pin: DraftPin; maxHeight: number }): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const outlook = useOutlook(pin);
  const query = { lat: pin.lat, lon: pin.lon };
  const { data: surroundings, isPending } = useQuery({
    queryKey: ['nearest-place', query],
    queryFn: ({ signal }) => requestApi('get', '/places/nearest', { query, signal }),
    staleTime: Infinity,
  });

  const nearestName = surroundings?.place?.name;
  const isFarInland = surroundings?.isFarInland ?? false;
  const wakeCount = outlook.nextWake ? outlook.dueWakes.filter(isRideable).length : 0;
  const details = [pin.description ?? formatCoordinate(pin)];
  if (wakeCount > 0)
    details.push(`${preventLineBreaks(formatCount(wakeCount, 'wake'))} in the next\u00A03\u00A0h`);

  const header = (
    <View>
      <Text role="heading" variant="heading" numberOfLines={2}>
        {pin.name ?? (nearestName ? `Near ${nearestName}` : 'Dropped pin')}
      </Text>
      <Text color="labelSecondary" maxFontSizeMultiplier={MAX_DETAILS_FONT_SCALE}>
        {details.join(isLargeText ? '\n' : ' · ')}
      </Text>
    </View>
  );
  return (
    <Animated.View
      entering={FadeInDown}
      style={[
        styles.panel,
        {
          maxHeight,
          backgroundColor: theme.surface,
          borderColor: theme.separator,
          paddingBottom: insets.bottom + PAGE_MARGIN,
        },
      ]}
    >
      {/* Large text would leave the list no room under a fixed header, so the header scrolls with it. */}
      {!isLargeText && header}
      <ScrollView
        style={[styles.list, !isLargeText && styles.roundedList]}
        contentContainerStyle={styles.listContent}
      >
        {isLargeText && header}
        <CardColorContext value="surfaceRaised">
          {isFarInland ? (
            <Banner icon="warning" message="Move the pin to the water" />
          ) : (
            <PreviewWakes outlook={outlook} pin={pin} />
          )}
        </CardColorContext>
      </ScrollView>
      <SaveSpotButton
        pin={pin}
        suggestedName={pin.name ?? nearestName ?? ''}
        disabled={isFarInland || (isPending && !pin.description)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    padding: PAGE_MARGIN,
    paddingTop: 20,
    borderTopWidth: 1,
    boxShadow: '0 -6px 20px rgba(0, 0, 0, 0.4)',
    borderTopLeftRadius: RADII.floatingCard,
    borderTopRightRadius: RADII.floatingCard,
  },
  list: { flexGrow: 0, flexShrink: 1 },
  roundedList: { borderRadius: RADII.card },
  listContent: { gap: 12 },
});
