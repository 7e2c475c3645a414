import { maxBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { dismissPromptsUntil, usePrompts } from '@/ratings/hooks/usePrompts';
import { useRatings } from '@/ratings/hooks/useRatings';
import { getWaveState } from '@/ratings/wave';
import { useSpots } from '@/spots/hooks/useSpots';
import { SECOND_MS } from '@/time/durations';
import { formatDayAndTime, getTimeZone } from '@/time/time-zones';
import { useNow } from '@/time/useNow';
import { Button } from '@/ui/Button';
import { FloatingSurface } from '@/ui/FloatingSurface';
import { RoundButton } from '@/ui/RoundButton';
import { Text } from '@/ui/Text';
import { useIsLargeText } from '@/ui/useIsLargeText';

const CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Asks about the latest wave that has passed, at any spot or at `spotId`. Renders nothing if there is none. */
export function RatingPromptCard({ spotId }: { spotId?: string }): ReactElement | null {
  const isLargeText = useIsLargeText();
  const nowMs = useNow(CHECK_INTERVAL_MS);
  const ratedIds = useRatings().map((rating) => rating.predictionId);
  const spots = useSpots().filter(({ id }) => !spotId || id === spotId);
  const duePrompts = usePrompts().filter(
    (prompt) =>
      !prompt.isDismissed &&
      spots.some(({ id }) => id === prompt.spotId) &&
      getWaveState(prompt, nowMs, ratedIds.includes(prompt.predictionId)) === 'passed',
  );
  const prompt = maxBy(duePrompts, ({ arrivalTimeMs }) => arrivalTimeMs);
  const spot = spots.find(({ id }) => id === prompt?.spotId);
  if (!prompt || !spot) return null;

  return (
    <Animated.View entering={FadeInDown}>
      <FloatingSurface style={[styles.card, isLargeText && styles.wrapped]}>
        <View style={isLargeText ? styles.fullWidthText : styles.text}>
          <Text variant="row">How was the wave?</Text>
          <Text color="labelSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {formatDayAndTime(prompt.arrivalTimeMs, getTimeZone(spot), nowMs)} ·{' '}
            {spotId ? prompt.vesselName : spot.name}
          </Text>
        </View>
        <Button
          isCompact
          label="Rate"
          style={isLargeText && styles.wideButton}
          onPress={() => router.push({ pathname: '/rate/[id]', params: { id: prompt.predictionId } })}
        />
        <RoundButton
          variant="plain"
          icon="close"
          iconColor="labelSecondary"
          label="Dismiss rating prompt"
          onPress={() => dismissPromptsUntil(prompt.arrivalTimeMs)}
        />
      </FloatingSurface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16, paddingRight: 4, paddingVertical: 10 },
  text: { flex: 1, marginRight: 8 },
  wrapped: { flexWrap: 'wrap', rowGap: 8 },
  fullWidthText: { width: '100%', paddingRight: 12 },
  wideButton: { flex: 1 },
});
