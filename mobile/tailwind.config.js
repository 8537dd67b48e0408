const { palettes } = require('./src/styles/colors.js');
const { spacing, radii, readingWidth, dialogWidth, narrowWidth } = require('./src/styles/spacing.js');
const { textSizes } = require('./src/styles/type.js');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const variables = (palette) => Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));
const px = (size) => `${size}px`;
// Text is in rem so that it follows the browser's font size, as it follows the system's on a phone.
const rem = (size) => `${size / 16}rem`;

// We use none of these, and together they set fifty variables on every element.
const EFFECTS = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

module.exports = {
  content: { relative: true, files: ['./src/**/*.js'] },
  presets: [require('nativewind/preset')],
  corePlugins: Object.fromEntries(EFFECTS.map((name) => [name, false])),
  theme: {
    colors: { transparent: 'transparent', ...mapValues(palettes.light, (_, name) => `var(--${name})`) },
    spacing: mapValues(spacing, px),
    borderRadius: mapValues(radii, px),
    fontSize: mapValues(textSizes, ({ size, line }) => [rem(size), rem(line)]),
    screens: { roomy: px(narrowWidth) },
    extend: { maxWidth: { reading: px(readingWidth), dialog: px(dialogWidth) } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
  ],
};
