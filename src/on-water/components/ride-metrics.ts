// All sizes are in points.

/** For a wet thumb in a moving boat. */
export const RIDE_TOUCH_SIZE = 56;
export const RIDE_MARGIN = 12;
/** Shared by the ship card and the zone warning, so that the plotter stays put when one replaces the other. */
export const HEADLINE_MIN_HEIGHT = 74;
/** The text is already large, and panels that grew further would cover the ships. */
export const MAX_RIDE_FONT_SCALE = 1.25;
export const SPEED_PILL_HEIGHT = 34;
/** On a shorter screen, every banner and wake row together would cover the boat. */
export const MIN_TALL_SCREEN_HEIGHT = 700;
