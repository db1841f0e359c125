const { cpSync } = require('node:fs');
const { join } = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const WORKER = 'maplibre-gl-worker.mjs';

/** Expo's defaults, with the map's glyphs and icons as assets and its browser worker in `public`. */
module.exports = function metroConfig(projectRoot) {
  cpSync(require.resolve(`maplibre-gl/dist/${WORKER}`), join(projectRoot, 'public', WORKER));
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('pbf', 'sheet');
  return config;
};
