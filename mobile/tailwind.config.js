const path = require('node:path');

const colors = require('@rumfa/contract/core/colors.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, '{app,components,constants}/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors,
    // Android selects a runtime font by family name and ignores fontWeight.
    fontFamily: {
      400: 'Inter_400Regular',
      600: 'Inter_600SemiBold',
      700: 'Inter_700Bold',
      900: 'Inter_900Black',
    },
    borderRadius: {
      12: '12px',
      16: '16px',
      18: '18px',
      22: '22px',
      24: '24px',
      28: '28px',
      full: '9999px',
    },
  },
};
