import type { Bbox } from '@wide-berth/core';

import { SpatialIndex } from './spatialIndex';

/** Groups things whose boxes lie within a gap of one another, directly or through others. */
export function clustersOf<Item extends { box: Bbox }>(items: Item[], gapM: number): Item[][] {
  if (items.length <= 1) return items.map((item) => [item]);
  const index = new SpatialIndex(items, ({ box }) => box);
  const waiting = new Set(items);
  const clusters: Item[][] = [];
  for (const first of waiting) {
    const cluster = [first];
    waiting.delete(first);
    for (const { box } of cluster) {
      for (const near of index.around(box, gapM)) if (waiting.delete(near)) cluster.push(near);
    }
    clusters.push(cluster);
  }
  return clusters;
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
