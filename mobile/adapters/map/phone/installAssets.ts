import { Asset } from 'expo-asset';
import { File, type Directory } from 'expo-file-system';

import { BUNDLED_FILES, JSON_FILES } from '../assets';

/** MapLibre wants its glyphs and icons in one folder under set names, which a bundle cannot give. */
export async function installAssets(folder: Directory): Promise<void> {
  folder.create({ idempotent: true });
  for (const [name, contents] of Object.entries(JSON_FILES)) {
    new File(folder, name).write(JSON.stringify(contents));
  }
  await Promise.all(
    Object.entries(BUNDLED_FILES).map(async ([name, module]) => {
      const { localUri, uri } = await Asset.fromModule(module).downloadAsync();
      await new File(localUri ?? uri).copy(new File(folder, name), { overwrite: true });
    }),
  );
}
