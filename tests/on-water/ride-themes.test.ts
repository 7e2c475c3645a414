import { RIDE_THEMES } from '@/on-water/ride-themes';

/** As WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(Object.entries(RIDE_THEMES.night))('has no green or blue in %s at night', (_role, color) => {
  expect(color).toMatch(/^#[0-9A-F]{2}0000$/);
});

it.each([
  ['label', 'surfaceRaised'],
  ['labelSecondary', 'surface'],
  ['accent', 'water'],
  ['danger', 'water'],
  ['warning', 'onAccent'],
  ['dangerSurface', 'onDanger'],
] as const)('has a contrast of 6 or more between %s and %s in sunlight', (darkRole, lightRole) => {
  const { sun } = RIDE_THEMES;
  expect((getLuminance(sun[lightRole]) + 0.05) / (getLuminance(sun[darkRole]) + 0.05)).toBeGreaterThan(6);
});
