// All values are in points.

export const PAGE_MARGIN = 16;
/** Keeps lines readable on a tablet. */
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;

export const RADII = { floatingCard: 24, card: 20, button: 16, tile: 12, pill: 999 } as const;
