import type { StoredKind } from './storedKind';

export const KEY_PREFIX = 'wideBerth/';

export const kindPrefix = ({ name }: StoredKind): string => `${KEY_PREFIX}${name}/`;

/** Where a record that would not open is kept once its own key is needed again. */
export const setAsideKey = (key: string, now: Date): string =>
  `${KEY_PREFIX}setAside/${now.toISOString()}/${key.slice(KEY_PREFIX.length)}`;
