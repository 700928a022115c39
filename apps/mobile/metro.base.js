const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** The Metro config of an Expo workspace that bundles this app. */
exports.createMetroConfig = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, 'global.css'),
    // NativeWind's default of 14 would make every control smaller on phones.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
