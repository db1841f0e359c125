import { Asset } from 'expo-asset';
import { File, type Directory } from 'expo-file-system';

import { BUNDLED_FILES, JSON_FILES } from '../assets';

/** MapLibre loads glyphs and icons from one directory by fixed names, which bundled assets lack. */
export async function installAssets(directory: Directory): Promise<void> {
  directory.create({ idempotent: true });
  for (const [name, contents] of Object.entries(JSON_FILES)) {
    new File(directory, name).write(JSON.stringify(contents));
  }
  await Promise.all(
    Object.entries(BUNDLED_FILES).map(async ([name, module]) => {
      const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
      await new File(localUri ?? uri).copy(new File(directory, name), { overwrite: true });
    }),
  );
}
