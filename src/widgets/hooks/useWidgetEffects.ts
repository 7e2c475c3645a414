import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { MINUTE_MS } from '@/time/durations';
import { useUnits } from '@/units/useUnits';
import { drawWidgets, refreshWidgets } from '@/widgets/update-widgets';
import { useWidgetSpot } from '@/widgets/widget-spot';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Keeps the widgets current while the app runs. */
export function useWidgetEffects(): void {
  const { widgets } = useServices();
  // valtio re-renders only for the properties that a render reads, and this reads all of them.
  const settingsKey = JSON.stringify([useWidgetSpot(), useUnits()]);

  useEffect(() => {
    void refreshWidgets(widgets);
    const intervalId = setInterval(() => void refreshWidgets(widgets), REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [widgets, settingsKey]);

  // Leaving the app is when widgets come into view. It draws with none added, since iOS shows a new one at once.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (!isFocused) void drawWidgets(widgets);
      }),
    [widgets],
  );
}
