import { labelText } from '@wide-berth/core';

import type { Tags } from '../../osm/elements';
import { readName } from '../../tags';

export function labelOf(tags: Tags): string | undefined {
  const name = readName(tags);
  return (name && labelText(name)) || undefined;
}
