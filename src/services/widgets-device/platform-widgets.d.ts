// Metro resolves this module to its .ios or .android file, so each bundle contains only its own widget library.
import type { WidgetService } from '@/services/widgets';

export const deviceWidgets: WidgetService;

/** Runs `listener` when the system asks for a widget's content. */
export function registerUpdateListener(listener: () => Promise<void>): void;
