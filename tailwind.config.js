const path = require('node:path');

const kebabCase = require('lodash/kebabCase');
const mapValues = require('lodash/mapValues');

const { colorsByScheme, fontFamilies, radii, typeScale } = require('./src/theme/tokens');

const colors = Object.fromEntries(
  Object.keys(colorsByScheme.light).map((name) => [kebabCase(name), `var(--color-${name})`]),
);
// Literal values, so that opacity modifiers such as `bg-white/15` work.
const { white, black } = colorsByScheme.light;

module.exports = {
  content: ['app', 'src', 'dev/standIns'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-semibold` selects a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, white, black, transparent: 'transparent' },
    fontSize: mapValues(typeScale, ({ fontSize, lineHeight, letterSpacing }) => [
      `${fontSize}px`,
      { lineHeight: `${lineHeight}px`, letterSpacing: `${letterSpacing}px` },
    ]),
    extend: {
      fontFamily: fontFamilies,
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
    },
  },
};
