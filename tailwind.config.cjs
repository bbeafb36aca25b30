const { light } = require('./constants/palette.json');

// Each colour is a variable that ThemeScope sets, so one class serves light and dark.
const colors = Object.fromEntries(
  Object.keys(light)
    .filter((name) => typeof light[name] === 'string')
    .map((name) => [name, `var(--${name})`]),
);

module.exports = {
  content: ['./{app,components,features}/**/*.{js,jsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    borderRadius: { none: '0', sm: '8px', md: '12px', lg: '16px', xl: '20px', full: '9999px' },
  },
};
