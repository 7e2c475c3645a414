/** The order in which markers are drawn, and the reverse of the order in which they take a tap. */
export const MARKER_Z_INDEXES = {
  wake: 1,
  label: 2,
  inactiveVessel: 3,
  vessel: 4,
  pin: 5,
  selectedPin: 6,
} as const;
