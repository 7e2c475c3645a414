export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_SECOND_PER_KNOT = 1852 / 3600;
export const RADIANS_PER_DEGREE = Math.PI / 180;
