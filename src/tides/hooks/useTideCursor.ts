import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { proxy } from 'valtio';
import { useServices } from '@/services/services';
import { getDayStartMs, type TideTimeline } from '@/tides/tide-timeline';
import { HOUR_MS, MINUTE_MS } from '@/time/durations';

/** About one point of the curve. */
const SCRUB_STEP_MIN = 5;
const GLIDE_DURATION_MS = 350;

export interface TideCursorState {
  /** `null` while the cursor follows the clock. */
  scrubbedTimeMs: number | null;
  /** `scrubbedTimeMs` to the nearest hour, for components that need no finer step. */
  readonly scrubbedHourMs: number | null;
  /** A time and not an index, which a refresh of the timeline would shift. */
  dayStartMs: number;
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

/**
 * The time under the tide chart's cursor, which the wind follows. The caller does not re-render when it moves.
 * `timeline` is `null` for a spot with no tide.
 */
export function useTideCursor(timeline: TideTimeline | null): TideCursor {
  const { haptics } = useServices();
  const [initialTimeMs] = useState(Date.now);
  const positionMin = useSharedValue(initialTimeMs / MINUTE_MS);
  const [state] = useState(() =>
    proxy<TideCursorState>({
      scrubbedTimeMs: null,
      get scrubbedHourMs() {
        return this.scrubbedTimeMs === null ? null : Math.round(this.scrubbedTimeMs / HOUR_MS) * HOUR_MS;
      },
      dayStartMs: getDayStartMs(timeline, initialTimeMs),
    }),
  );

  function handleStep(exactPositionMin: number): void {
    const timeMs = Math.round(exactPositionMin / SCRUB_STEP_MIN) * SCRUB_STEP_MIN * MINUTE_MS;
    const previousTimeMs = state.scrubbedTimeMs;
    updateState(state, { dayStartMs: getDayStartMs(timeline, timeMs) });
    // After a jump the state already has the exact time, which the rounded step must not replace.
    if (previousTimeMs === null || previousTimeMs / MINUTE_MS === exactPositionMin) return;
    updateState(state, { scrubbedTimeMs: timeMs });
    if (timeline?.extremes.some((extreme) => extreme.timeMs > timeMs !== extreme.timeMs > previousTimeMs)) {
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

  // A refresh moves the first day on. A cursor that was left on an earlier day returns to the present.
  useEffect(() => {
    const isExpired = timeline && (state.scrubbedTimeMs ?? Infinity) < timeline.startMs;
    const scrubbedTimeMs = isExpired ? null : state.scrubbedTimeMs;
    const timeMs = scrubbedTimeMs ?? Date.now();
    updateState(state, { scrubbedTimeMs, dayStartMs: getDayStartMs(timeline, timeMs) });
    positionMin.set(timeMs / MINUTE_MS);
  }, [timeline, positionMin, state]);

  function clampToTimeline(timeMs: number): number {
    return timeline ? clamp(timeMs, timeline.startMs, timeline.endMs) : timeMs;
  }

  function animatePosition(timeMs: number): void {
    positionMin.set(withTiming(clampToTimeline(timeMs) / MINUTE_MS, { duration: GLIDE_DURATION_MS }));
  }

  function startScrubbing(): void {
    updateState(state, { scrubbedTimeMs: state.scrubbedTimeMs ?? Date.now() });
  }

  return {
    positionMin,
    state,
    startScrubbing,
    jumpTo(timeMs) {
      const boundedTimeMs = clampToTimeline(timeMs);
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
function updateState(
  state: TideCursorState,
  changes: Partial<Omit<TideCursorState, 'scrubbedHourMs'>>,
): void {
  Object.assign(state, changes);
}
