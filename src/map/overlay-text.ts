/** Limits the system text size in a card that floats over the map, which larger text would hide. */
export const MAX_OVERLAY_FONT_SCALE = 1.5;
