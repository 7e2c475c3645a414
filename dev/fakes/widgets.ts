import type { WidgetService } from '@/services/widgets';

/** A browser and Expo Go have no widgets. `npm run draw:widgets` pictures their layouts. */
export const fakeWidgets: WidgetService = {
  hasTimeline: false,
  hasWidgets: async () => false,
  showFrames: async () => undefined,
};
