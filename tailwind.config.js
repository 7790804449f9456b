const { join } = require('node:path');

const { colorTokens } = require('./src/design-system/tokens/colors');
const {
  GRID_UNIT,
  MAX_CONTENT_WIDTH,
  radiusTokens,
} = require('./src/design-system/tokens/dimensions');
const {
  fontTokens,
  textSizeTokens,
} = require('./src/design-system/tokens/textStyles');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value)]),
  );
}

// Sizes are in px because 1rem is 14 points on a phone and 16 in a browser.
const spacingSteps = [0.5, 1.5, 2.5, ...Array(81).keys()];

module.exports = {
  content: [
    join(__dirname, 'App.tsx'),
    join(__dirname, 'src/**/*.tsx'),
    join(__dirname, 'src/design-system/tones.ts'),
  ],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: colorTokens,
      spacing: Object.fromEntries(
        spacingSteps.map((step) => [step, `${step * GRID_UNIT}px`]),
      ),
      borderRadius: mapValues(radiusTokens, (radius) => `${radius}px`),
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
      fontFamily: mapValues(fontTokens, (family) => [family]),
      fontSize: {
        ...mapValues(textSizeTokens, ({ fontSize, lineHeight }) => [
          `${fontSize}px`,
          `${lineHeight}px`,
        ]),
        // A line height pushes the text of an iOS input off center.
        input: `${textSizeTokens.paragraph.fontSize}px`,
      },
      letterSpacing: { section: '1.6px' },
    },
  },
};
