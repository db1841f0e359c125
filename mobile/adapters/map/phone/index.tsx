import { LogManager } from '@maplibre/maplibre-react-native';
import { Directory, Paths } from 'expo-file-system';
import { useEffect, useState, type ReactElement } from 'react';

import type { MapService } from '../../../src/services/map';
import type { PhoneFileService } from '../../files/phoneFiles';
import { createMapView } from '../createMapView';
import { Emitter } from '../Emitter';
import type { RendererProps } from '../renderer';
import { getArchiveFileName } from '../style';
import { installAssets } from './installAssets';
import PhoneRenderer from './PhoneRenderer';

/** MapLibre React Native has no tile error event, so the log is the only report of one. */
const TILE_ERROR_PATTERN = /Failed to load tile \S+ for source (\S+): /;

interface Options {
  backendUrl: string;
  files: Pick<PhoneFileService, 'getUri'>;
}

export function createPhoneMap({ backendUrl, files }: Options): MapService {
  const archiveErrors = new Emitter<string>();
  LogManager.onLog(({ message }) => {
    const sourceId = TILE_ERROR_PATTERN.exec(message)?.[1];
    if (!sourceId) return false;
    const fileName = getArchiveFileName(sourceId);
    if (fileName) archiveErrors.emit(fileName);
    // Suppresses the log entry: tile errors are expected offline.
    return true;
  });

  const assetDirectory = new Directory(Paths.document, 'map');
  // On a full disk the map uses the assets that an earlier launch installed.
  const installation = installAssets(assetDirectory).catch(console.error);
  const Renderer = (props: RendererProps): ReactElement | null => {
    const [isInstalled, setInstalled] = useState(false);
    useEffect(() => void installation.then(() => setInstalled(true)), []);
    return isInstalled ? <PhoneRenderer {...props} /> : null;
  };

  return {
    MapView: createMapView(Renderer, {
      backendUrl,
      assetsUrl: assetDirectory.uri.replace(/\/$/, ''),
      // The native reader takes z, x and y from the request, so the URL names only the file.
      archiveTilesUrl: (fileName) => `pmtiles://${files.getUri(fileName)}`,
    }),
    watchArchiveErrors: archiveErrors.subscribe,
  };
}
