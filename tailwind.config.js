const { kebabCase, mapValues } = require('es-toolkit');
const plugin = require('tailwindcss/plugin');

const { COLORS, getColorVariableName } = require('./src/theme/colors.ts');
const { RADII } = require('./src/theme/shape.ts');
const { FONT_FAMILIES, TEXT_STYLES } = require('./src/theme/typography.ts');

const referenceColor = (colorName) => `var(${getColorVariableName(colorName)})`;

// Text styles are in the components layer, so `text-accent` or `font-bold` overrides them.
const textStylesPlugin = plugin(({ addComponents }) => {
  for (const [variant, { fontSize, lineHeight, weight, color }] of Object.entries(TEXT_STYLES)) {
    addComponents({
      [`.type-${kebabCase(variant)}`]: {
        fontFamily: FONT_FAMILIES[weight],
        fontSize: `${fontSize}px`,
        lineHeight: `${lineHeight}px`,
        color: referenceColor(color),
      },
    });
  }
});

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Android ignores `fontWeight` on custom fonts, so `font-bold` selects a font family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(COLORS.light).map((name) => [kebabCase(name), referenceColor(name)]),
      ),
    },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
  plugins: [textStylesPlugin],
};
