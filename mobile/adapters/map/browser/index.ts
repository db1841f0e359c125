import { addProtocol, getVersion, prewarm, setWorkerUrl } from 'maplibre-gl';

import type { FileService } from '../../../src/services/files';
import type { MapService } from '../../../src/services/map';
import { createMapView } from '../createMapView';
import { Emitter } from '../Emitter';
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
  const archiveErrors = new Emitter<string>();
  addProtocol('region', archiveProtocol(files, archiveErrors.emit));
  return {
    MapView: createMapView(BrowserRenderer, {
      backendUrl,
      assetsUrl: 'bundled://map',
      archiveTilesUrl: (fileName) => `region://tiles/${encodeURIComponent(fileName)}/{z}/{x}/{y}`,
    }),
    watchArchiveErrors: archiveErrors.subscribe,
  };
}
