const path = require('node:path');
const { COLUMN_WIDTH, cssName, fonts, palettes } = require('./src/ui/theme/tokens');

const colors = Object.keys(palettes.light)
  .map(cssName)
  .map((name) => [name, `var(--${name})`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, so that another workspace can reuse this config.
  content: [path.join(__dirname, '{app,src}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(colors) },
    fontFamily: fonts,
    fontWeight: {},
    extend: {
      borderRadius: { control: '8px', card: '12px', sheet: '16px' },
      maxWidth: { column: `${COLUMN_WIDTH}px` },
    },
  },
};
