const { spacing } = require('tailwindcss/defaultTheme');
const { COLORS, FONTS, PAGE_WIDTH } = require('./constants/theme');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value, key)]));

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16));

const variables = Object.fromEntries(
  Object.entries(COLORS).flatMap(([scale, shades]) =>
    Object.entries(shades).map(([shade, hex]) => [
      `--color-${scale}-${shade}`,
      channels(hex).join(' '),
    ]),
  ),
);

module.exports = {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapValues(COLORS, (shades, scale) =>
        mapValues(shades, (_, shade) => `rgb(var(--color-${scale}-${shade}) / <alpha-value>)`),
      ),
    },
    // In pixels, so that a browser's larger text leaves gutters alone, as a phone's does.
    spacing: mapValues(spacing, (size) =>
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size,
    ),
    extend: {
      fontFamily: mapValues(FONTS, (family) => [family, 'system-ui', 'sans-serif']),
      maxWidth: { page: `${PAGE_WIDTH}px`, dialog: '440px' },
    },
  },
  plugins: [({ addBase }) => addBase({ ':root': variables })],
};
