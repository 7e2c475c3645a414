import { type ColorRole, darkTheme } from '@/ui/theme';

/** WCAG 2's relative luminance. */
function getLuminance(role: ColorRole) {
  const weights = [0.2126, 0.7152, 0.0722];
  return weights.reduce((sum, weight, index) => {
    const channel = parseInt(darkTheme[role].slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

it.each<[ColorRole, ColorRole, number]>([
  ['labelSecondary', 'land', 4.5],
  ['ferry', 'land', 4.5],
  ['coastline', 'water', 3],
])('gives %s on %s a contrast of at least %d', (foreground, background, minRatio) => {
  expect((getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05)).toBeGreaterThan(minRatio);
});
