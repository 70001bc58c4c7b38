const path = require('node:path');

const { COLORS } = require('./constants/colors');

module.exports = {
  content: [path.join(__dirname, '{App.tsx,{components,navigation,screens}/**/*.tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: COLORS },
};
