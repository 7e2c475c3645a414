import { nightTheme } from '@/on-water/night-theme';

it.each(Object.entries(nightTheme))('has no green or blue in %s', (_role, color) => {
  expect(color).toMatch(/^#[0-9A-F]{2}0000$/);
});
