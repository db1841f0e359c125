import { RegionArchive } from '@wide-berth/core';
import { Asset } from 'expo-asset';
import type { AddProtocolAction } from 'maplibre-gl';

import type { FileService } from '../../../src/services/files';
import { BUNDLED_FILES, JSON_FILES } from '../assets';

/** Loads each key once, unless that fails. */
function memoizeAsync<Key, Value>(
  load: (key: Key) => Promise<Value>,
): (key: Key) => Promise<Value> {
  const loads = new Map<Key, Promise<Value>>();
  return (key) => {
    let loading = loads.get(key);
    if (!loading) {
      loads.set(key, (loading = load(key)));
      loading.catch(() => loads.delete(key));
    }
    return loading;
  };
}

/** Serves glyphs and icons from memory, having read them all while there is still a connection. */
export function assetProtocol(): AddProtocolAction {
  const read = memoizeAsync(async (module: number) => {
    const response = await fetch(Asset.fromModule(module).uri);
    if (!response.ok) throw new Error(`${response.url} gave ${response.status}.`);
    return response.arrayBuffer();
  });
  Object.values(BUNDLED_FILES).forEach((module) => void read(module));

  return async ({ url }) => {
    const [name] = url.split('/').slice(-1);
    return { data: JSON_FILES[name] ?? (await read(BUNDLED_FILES[name])).slice(0) };
  };
}

export function archiveProtocol(
  files: FileService,
  onError: (fileName: string) => void,
): AddProtocolAction {
  const open = memoizeAsync((fileName: string) =>
    RegionArchive.open((offset, length) => files.readRange(fileName, offset, length)),
  );
  return async ({ url }) => {
    const [encodedName, ...cell] = url.split('/').slice(-4);
    const fileName = decodeURIComponent(encodedName);
    const [z, x, y] = cell.map(Number);
    try {
      const tile = await (await open(fileName)).tile({ z, x, y });
      return { data: new Uint8Array(tile ?? []).buffer };
    } catch (error) {
      onError(fileName);
      throw error;
    }
  };
}
