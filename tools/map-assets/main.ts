import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { writeCoast } from './coast';
import { writeGlyphs } from './glyphs';
import { writeSprite } from './sprite';

const ROOT = join(__dirname, '../..');

async function main(): Promise<void> {
  const assets = join(ROOT, 'mobile/assets/map');
  mkdirSync(assets, { recursive: true });
  await writeGlyphs(assets);
  writeSprite(assets);
  writeCoast(join(ROOT, 'backend/src/import/basemap/ground/coast.json'));
}

void main();
