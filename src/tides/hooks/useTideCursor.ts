import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { proxy } from 'valtio';
import { useServices } from '@/services/services';
import { getDayIndex, type TideTimeline } from '@/tides/tide-timeline';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

/** About one point of the curve. */
const SCRUB_STEP_MIN = 5;
const GLIDE_DURATION_MS = 350;

export interface TideCursorState {
  /** `null` while the cursor follows the clock. */
  scrubbedTimeMs: number | null;
  dayIndex: number;
}

export interface TideCursor {
  /** Minutes since the epoch, animated on the UI thread. In minutes, a fling's decay ends when it looks ended. */
  positionMin: SharedValue<number>;
  /** Read with `useSnapshot`: a component re-renders only for the fields that it uses. */
  state: TideCursorState;
  startScrubbing: () => void;
  glideTo: (timeMs: number) => void;
  /** Moves at once, so that a screen reader announces the new time and none on the way. */
  jumpTo: (timeMs: number) => void;
  followClock: () => void;
}

/** The time under the tide chart's cursor. The caller does not re-render when it moves. */
export function useTideCursor(timeline: TideTimeline): TideCursor {
  const { haptics } = useServices();
  const [initialTimeMs] = useState(Date.now);
  const positionMin = useSharedValue(initialTimeMs / MINUTE_MS);
  const [state] = useState(() =>
    proxy<TideCursorState>({ scrubbedTimeMs: null, dayIndex: getDayIndex(timeline, initialTimeMs) }),
  );

  function handleStep(exactPositionMin: number): void {
    const timeMs = Math.round(exactPositionMin / SCRUB_STEP_MIN) * SCRUB_STEP_MIN * MINUTE_MS;
    const previousTimeMs = state.scrubbedTimeMs;
    updateState(state, { dayIndex: getDayIndex(timeline, timeMs) });
    // After a jump the state already has the exact time, which the rounded step must not replace.
    if (previousTimeMs === null || previousTimeMs / MINUTE_MS === exactPositionMin) return;
    updateState(state, { scrubbedTimeMs: timeMs });
    if (timeline.extremes.some((extreme) => extreme.timeMs > timeMs !== extreme.timeMs > previousTimeMs)) {
      haptics.playEffect('impact');
    } else if (Math.floor(timeMs / HOUR_MS) !== Math.floor(previousTimeMs / HOUR_MS)) {
      haptics.playEffect('selection');
    }
  }

  useAnimatedReaction(
    () => Math.round(positionMin.get() / SCRUB_STEP_MIN),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(handleStep, positionMin.get());
    },
  );

  // A refresh moves the first day on, which can leave the cursor before it and shifts every day's index.
  useEffect(() => {
    const timeMs = Math.max(timeline.startMs, positionMin.get() * MINUTE_MS);
    positionMin.set(timeMs / MINUTE_MS);
    updateState(state, { dayIndex: getDayIndex(timeline, timeMs) });
  }, [timeline, positionMin, state]);

  function animatePosition(timeMs: number): void {
    const boundedTimeMs = clamp(timeMs, timeline.startMs, timeline.endMs);
    positionMin.set(withTiming(boundedTimeMs / MINUTE_MS, { duration: GLIDE_DURATION_MS }));
  }

  function startScrubbing(): void {
    updateState(state, { scrubbedTimeMs: state.scrubbedTimeMs ?? Date.now() });
  }

  return {
    positionMin,
    state,
    startScrubbing,
    jumpTo(timeMs) {
      const boundedTimeMs = clamp(timeMs, timeline.startMs, timeline.endMs);
      updateState(state, { scrubbedTimeMs: boundedTimeMs });
      positionMin.set(boundedTimeMs / MINUTE_MS);
    },
    glideTo(timeMs) {
      startScrubbing();
      animatePosition(timeMs);
    },
    followClock() {
      updateState(state, { scrubbedTimeMs: null });
      animatePosition(Date.now());
    },
  };
}

/** React Compiler forbids assigning to a hook's value inside a component, but a valtio proxy exists to be assigned to. */
function updateState(state: TideCursorState, changes: Partial<TideCursorState>): void {
  Object.assign(state, changes);
}
