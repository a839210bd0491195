const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web's barcode decoder ships with the site, so that no page needs a CDN.
config.resolver.assetExts.push('wasm');

// Output and the server's data change while Metro watches. Anchored to this folder, because
// packages have folders with the same names.
const outputFolders = ['dist', 'data', 'test-results', 'coverage'];
const escapeRegExp = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList ?? [],
  outputFolders.map((name) => new RegExp(`^${escapeRegExp(path.join(__dirname, name))}[\\\\/]`)),
].flat();

// The web bundle inlines app.json, which Metro's cache keys do not cover.
config.cacheVersion = JSON.stringify(require('./app.json'));

module.exports = config;
