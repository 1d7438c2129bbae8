const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// An optional dependency of react-native-calendars, which only its AgendaList loads.
config.resolver.blockList = [...config.resolver.blockList, /[\\/]node_modules[\\/]moment[\\/]/];

// NativeWind's default rem is 14 on phones, which would break the 4-point grid.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
