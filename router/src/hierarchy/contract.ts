import { Column, sharedArray, sharedCopy } from '../graph/arrays';
import type { Hierarchy } from '../graph/layout';
import type { HubGraph } from './links';

export type Shortcuts = Pick<Hierarchy, 'hubFirstShortcut' | 'shortcutHead'>;

/**
 * Takes the hubs out in order, joining each one's remaining neighbours to one another. It is enough
 * to pass those neighbours on to the lowest of them, which is the hub's parent.
 */
export function contract(hubs: HubGraph, order: Uint32Array, rankOf: Uint32Array): Shortcuts {
  const { firstLink, linkHead } = hubs;
  const hubFirstShortcut = sharedArray(Uint32Array, order.length + 1);
  const heads = new Column(Uint32Array);
  const [firstChild, nextSibling, lastJoinedTo] = Array.from({ length: 3 }, () =>
    new Int32Array(order.length).fill(-1),
  );
  const join = (rank: number, head: number): void => {
    if (head <= rank || lastJoinedTo[head] === rank) return;
    lastJoinedTo[head] = rank;
    heads.push(head);
  };

  order.forEach((hub, rank) => {
    for (let link = firstLink[hub]; link < firstLink[hub + 1]; link++) {
      join(rank, rankOf[linkHead[link]]);
    }
    for (let child = firstChild[rank]; child >= 0; child = nextSibling[child]) {
      for (let at = hubFirstShortcut[child]; at < hubFirstShortcut[child + 1]; at++) {
        join(rank, heads.values[at]);
      }
    }
    hubFirstShortcut[rank + 1] = heads.length;
    const own = heads.values.subarray(hubFirstShortcut[rank], heads.length).sort();
    if (own.length === 0) return;
    nextSibling[rank] = firstChild[own[0]];
    firstChild[own[0]] = rank;
  });
  return { hubFirstShortcut, shortcutHead: sharedCopy(Uint32Array, heads.view()) };
}

/** Given the costs of the links, lowers each shortcut's to its cheapest way through lower hubs. */
export function customise({ hubFirstShortcut, shortcutHead }: Shortcuts, costs: Int32Array): void {
  for (let hub = 0; hub < hubFirstShortcut.length - 1; hub++) {
    const end = hubFirstShortcut[hub + 1];
    for (let lower = hubFirstShortcut[hub]; lower < end - 1; lower++) {
      const toLower = costs[2 * lower];
      const fromLower = costs[2 * lower + 1];
      let across = hubFirstShortcut[shortcutHead[lower]];
      for (let upper = lower + 1; upper < end; upper++) {
        while (shortcutHead[across] !== shortcutHead[upper]) across++;
        const upwards = fromLower + costs[2 * upper];
        const downwards = costs[2 * upper + 1] + toLower;
        if (upwards < costs[2 * across]) costs[2 * across] = upwards;
        if (downwards < costs[2 * across + 1]) costs[2 * across + 1] = downwards;
      }
    }
  }
}
