import { useQuery } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { router, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { type Board, setDisplayRunning, useBoard } from '@/display/hooks/useDisplay';
import { useRotatingSpot } from '@/display/hooks/useSpotRotation';
import { NEW_SPOT_FOR_DISPLAY_HREF } from '@/new-spot/return-route';
import { useSelectedSpot } from '@/spots/hooks/useSpots';
import type { Spot } from '@/spots/spot';
import { MINUTE_MS } from '@/time/durations';
import { EmptyState } from '@/ui/EmptyState';
import { leaveScreen } from '@/ui/leave-screen';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';
import { recordUsageEvent } from '@/usage/hooks/useUsage';
import { createWindQuery } from '@/wind/hooks/useWind';
import { DisplayControls } from './DisplayControls';
import { TideBoard } from './TideBoard';
import { CombinedBoard, NextBoatBoard } from './WakeBoard';
import { WindBoard } from './WindBoard';

const REFRESH_INTERVAL_MS = MINUTE_MS;

const BOARD_COMPONENTS: Record<Board, ComponentType<{ spot: Spot }>> = {
  combined: CombinedBoard,
  boat: NextBoatBoard,
  tide: TideBoard,
  wind: WindBoard,
};

function RunningDisplay({ selectedSpot }: { selectedSpot: Spot }): ReactElement {
  const spot = useRotatingSpot() ?? selectedSpot;
  const theme = useTheme();
  const board = useBoard();
  const BoardComponent = BOARD_COMPONENTS[board];

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Ships and wakes already poll faster than this, and the tide is read each minute from its stored curve.
  useQuery({ ...createWindQuery(spot), refetchInterval: REFRESH_INTERVAL_MS, notifyOnChangeProps: [] });
  useEffect(() => {
    recordUsageEvent('display_mode_opened');
    setDisplayRunning(true);
    return () => setDisplayRunning(false);
  }, []);

  return (
    <View style={[styles.screen, { backgroundColor: theme.background }]}>
      <Stack.Screen
        options={{ headerShown: false, autoHideHomeIndicator: true, navigationBarHidden: true }}
      />
      <StatusBar hidden />
      <Animated.View key={board} entering={FadeIn} style={styles.screen}>
        <BoardComponent spot={spot} />
      </Animated.View>
      <DisplayControls selectedSpot={selectedSpot} board={board} onExit={() => leaveScreen('/')} />
    </View>
  );
}

export function DisplayScreen(): ReactElement {
  const spot = useSelectedSpot();
  if (spot) return <RunningDisplay selectedSpot={spot} />;
  return (
    <Screen title="Display mode">
      <EmptyState
        icon="display"
        title="Choose a spot to show"
        message="Turn a spare tablet into a wall board with your spots’ next boat, tide and wind."
        action={{ label: 'Find a spot', onPress: () => router.push(NEW_SPOT_FOR_DISPLAY_HREF) }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
