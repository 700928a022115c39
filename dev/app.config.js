require('tsx/cjs');
const app = require('../apps/mobile/app.config.ts').default;

/** The app's own config, with its asset paths seen from this folder. */
const config = JSON.parse(JSON.stringify(app).replaceAll('./assets/', '../apps/mobile/assets/'));

module.exports = {
  ...config,
  scheme: 'glomera-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { output: 'single', favicon: '../apps/mobile/assets/favicon.png' },
};
