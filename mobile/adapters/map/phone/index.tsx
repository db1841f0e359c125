import { LogManager } from '@maplibre/maplibre-react-native';
import { Directory, Paths } from 'expo-file-system';
import { useEffect, useState, type ReactElement } from 'react';

import type { MapService } from '../../../src/services/map';
import type { PhoneFileService } from '../../files/phoneFiles';
import { createMapService } from '../createMapService';
import type { RendererProps } from '../renderer';
import { installAssets } from './installAssets';
import PhoneRenderer from './PhoneRenderer';

interface Options {
  backendUrl: string;
  files: Pick<PhoneFileService, 'uri'>;
}

export function createPhoneMap({ backendUrl, files }: Options): MapService {
  // A tile that cannot be had is no fault: the screens say when there is no connection.
  LogManager.onLog(({ message }) => message.includes('Failed to load tile'));

  const folder = new Directory(Paths.document, 'map');
  // On a full disk the map carries on with what an earlier launch left, rather than not at all.
  const installed = installAssets(folder).catch(console.error);
  const Renderer = (props: RendererProps): ReactElement | null => {
    const [ready, setReady] = useState(false);
    useEffect(() => void installed.then(() => setReady(true)), []);
    return ready ? <PhoneRenderer {...props} /> : null;
  };

  return createMapService(Renderer, {
    backendUrl,
    assetsUrl: folder.uri.replace(/\/$/, ''),
    // The native reader takes a tile's place from the request, so the address names only the file.
    archiveTilesUrl: (fileName) => `pmtiles://${files.uri(fileName)}`,
  });
}
