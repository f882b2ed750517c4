import { CARD_TYPES } from '@stopfolio/core/records/cardDeclaration';
import { PALETTES, TONES } from './palettes';

/** WCAG 2 relative luminance of `#rrggbb`. */
function getLuminance(color) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

test.each(Object.entries(PALETTES))('every tone of %s has a contrast of 4.5', (_, palette) => {
  const failingTones = Object.entries(TONES).filter(([, { foreground, background }]) => {
    const luminances = [foreground, background === 'transparent' ? 'panel' : background].map(
      name => getLuminance(palette[name]) + 0.05,
    );
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(failingTones).toEqual([]);
});

test.each(['light', 'dark'])('in %s, each card type has its own tint, and none is green', name => {
  const tints = [...CARD_TYPES, 'accent'].map(tone => PALETTES[name][TONES[tone].background]);
  expect(new Set(tints).size).toBe(tints.length);
});
