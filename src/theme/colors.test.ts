import { PALETTES, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['blue', 'green', 'amber', 'red', 'violet', 'teal', 'pink', 'gray'] as const;
const TEXT_COLORS = ['foreground', 'foreground-secondary', 'foreground-muted', 'link', ...TONES] as const;
const BACKGROUNDS = ['background', 'surface', 'fill'] as const;

const TEXT_PAIRS: (readonly [ColorName, ColorName])[] = [
  ['white', 'primary'],
  ['white', 'alert'],
  ...TONES.map((tone) => [tone, `${tone}-tint`] as const),
  ...TEXT_COLORS.flatMap((text) => BACKGROUNDS.map((background) => [text, background] as const)),
];

// Relative luminance as defined by WCAG 2.
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.entries(PALETTES))('every text pair of the %s palette has a contrast of 4.5', (_scheme, palette) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([text, fill]) => getContrast(palette[text], palette[fill]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});
