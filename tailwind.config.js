const { PALETTES } = require('./src/theme/colors');
const { FONT_FAMILIES, TYPE_SCALE } = require('./src/theme/typography');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/platform/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeRoot sets the variables. Tailwind's own palette is replaced, so only these colors exist.
    colors: {
      transparent: 'transparent',
      ...mapEntries(PALETTES.light, ([name]) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
    },
    extend: {
      fontFamily: mapEntries(FONT_FAMILIES, ([weight, family]) => [`inter-${weight}`, [family]]),
      fontSize: mapEntries(TYPE_SCALE, ([name, type]) => [name, [`${type.fontSize}px`, `${type.lineHeight}px`]]),
      borderRadius: { control: '12px', card: '16px', sheet: '24px' },
    },
  },
};
