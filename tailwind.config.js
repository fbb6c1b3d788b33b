const path = require('node:path');

const tokens = require('./app/theme/tokens.json');

// ThemeProvider sets one variable per token, so bg-surface or bg-dangerTint follows the theme.
const colors = Object.fromEntries(Object.keys(tokens.light).map((name) => [name, `var(--${name})`]));

module.exports = {
  content: [path.join(__dirname, 'app/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' }, extend: { minHeight: { control: '52px' } } },
};
