import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { GLYPH_RANGE_STARTS, GLYPHS_PER_RANGE } from '@wide-berth/core';
import { range } from 'fontnik';

const FACES = {
  regular: '500Medium/NotoSans_500Medium.ttf',
  bold: '700Bold/NotoSans_700Bold.ttf',
};

const fontFile = (path: string): string => require.resolve(`@expo-google-fonts/noto-sans/${path}`);

export async function writeGlyphs(folder: string): Promise<void> {
  for (const [face, path] of Object.entries(FACES)) {
    const font = readFileSync(fontFile(path));
    for (const start of GLYPH_RANGE_STARTS) {
      const end = start + GLYPHS_PER_RANGE - 1;
      const glyphs = await promisify(range)({ font, start, end });
      writeFileSync(join(folder, `${face}-${start}-${end}.pbf`), glyphs);
    }
  }
  copyFileSync(fontFile('LICENSE_FONT'), join(folder, 'FONT-LICENCE.txt'));
}
