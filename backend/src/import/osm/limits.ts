/** What is wrong with a file, worded to follow its name. */
export class FileFault extends Error {}

export const NOT_OSM = 'is not an OpenStreetMap file (.osm.pbf, or .osm in UTF-8).';
export const CUT_SHORT = 'is truncated. Download it again.';
export const DAMAGED = 'is damaged. Download it again.';

/** The first two are the PBF format's own. The rest are well above what OpenStreetMap accepts. */
export const LIMITS = {
  'bytes in a block header': 64 * 1024,
  'bytes in a block': 32 * 1024 * 1024,
  'nodes in a way': 20_000,
  'members in a relation': 100_000,
  'tags on an element': 5_000,
  'levels of nesting': 16,
  'characters in one XML tag or text': 1024 * 1024,
} as const;

export function checkLimit(what: keyof typeof LIMITS, count: number): void {
  if (count > LIMITS[what]) {
    throw new FileFault(`has more than ${LIMITS[what].toLocaleString('en-GB')} ${what}.`);
  }
}

export function checkId(id: number): number {
  if (!Number.isSafeInteger(id)) throw new FileFault('has an element with no usable id.');
  return id;
}

export function checkPosition(id: number, lon: number, lat: number): void {
  if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) {
    throw new FileFault(`has no usable position for node ${id}.`);
  }
}
