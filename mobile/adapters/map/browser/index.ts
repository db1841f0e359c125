import { addProtocol, getVersion, prewarm, setWorkerUrl } from 'maplibre-gl';

import type { FileService } from '../../../src/services/files';
import type { MapService } from '../../../src/services/map';
import { createMapService } from '../createMapService';
import BrowserRenderer from './BrowserRenderer';
import { archiveProtocol, assetProtocol } from './protocols';

interface Options {
  backendUrl: string;
  files: FileService;
}

export function createBrowserMap({ backendUrl, files }: Options): MapService {
  setWorkerUrl(`/maplibre-gl-worker.mjs?v=${getVersion()}`);
  // Keeps the workers alive between maps, as they could not be fetched again with no connection.
  prewarm();
  addProtocol('bundled', assetProtocol());
  addProtocol('region', archiveProtocol(files));
  return createMapService(BrowserRenderer, {
    backendUrl,
    assetsUrl: 'bundled://map',
    archiveTilesUrl: (fileName) => `region://tiles/${encodeURIComponent(fileName)}/{z}/{x}/{y}`,
  });
}
