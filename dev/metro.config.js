const config = require('@glomera/mobile/metro.base').createMetroConfig(__dirname);

// In a browser, expo-sqlite loads SQLite as a WebAssembly asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
