import { type BoundName, UNREACHABLE } from '../cost/bounds';
import { Column, sharedArray, sharedCopy } from '../graph/arrays';
import type { Shortcuts } from './contract';

/** Lowers each customised cost to the shortest distance between its hubs, through higher hubs too. */
function lowerToDistances({ hubFirstShortcut, shortcutHead }: Shortcuts, costs: Int32Array): void {
  for (let hub = hubFirstShortcut.length - 2; hub >= 0; hub--) {
    const end = hubFirstShortcut[hub + 1];
    for (let lower = hubFirstShortcut[hub]; lower < end - 1; lower++) {
      let across = hubFirstShortcut[shortcutHead[lower]];
      for (let upper = lower + 1; upper < end; upper++) {
        while (shortcutHead[across] !== shortcutHead[upper]) across++;
        const upwards = costs[2 * across];
        const downwards = costs[2 * across + 1];
        costs[2 * upper] = Math.min(costs[2 * upper], costs[2 * lower] + upwards);
        costs[2 * upper + 1] = Math.min(costs[2 * upper + 1], downwards + costs[2 * lower + 1]);
        costs[2 * lower] = Math.min(costs[2 * lower], costs[2 * upper] + downwards);
        costs[2 * lower + 1] = Math.min(costs[2 * lower + 1], upwards + costs[2 * upper + 1]);
      }
    }
  }
}

/** Flags the shortcuts that are a shortest path, in either direction, under any of the bounds. */
function flagShortestPaths(shortcuts: Shortcuts, bounds: Iterable<Int32Array>): Uint8Array {
  const isShortest = new Uint8Array(shortcuts.shortcutHead.length);
  const distances = new Int32Array(2 * isShortest.length);
  for (const costs of bounds) {
    distances.set(costs);
    lowerToDistances(shortcuts, distances);
    for (let slot = 0; slot < costs.length; slot++) {
      if (costs[slot] === distances[slot] && costs[slot] < UNREACHABLE) isShortest[slot >> 1] = 1;
    }
  }
  return isShortest;
}

/**
 * Removes the shortcuts that no shortest path uses, which saves memory and changes no distance.
 * Each hub keeps its first shortcut, since `Potential` reads the hub's parent from it.
 */
export function pruneShortcuts(
  shortcuts: Shortcuts,
  bounds: ReadonlyMap<BoundName, Int32Array>,
): Shortcuts & Record<BoundName, Int32Array> {
  const isShortest = flagShortestPaths(shortcuts, bounds.values());
  const hubFirstShortcut = sharedArray(Uint32Array, shortcuts.hubFirstShortcut.length);
  const kept = new Column(Uint32Array);
  for (let hub = 0; hub < hubFirstShortcut.length - 1; hub++) {
    const first = shortcuts.hubFirstShortcut[hub];
    for (let shortcut = first; shortcut < shortcuts.hubFirstShortcut[hub + 1]; shortcut++) {
      if (shortcut === first || isShortest[shortcut]) kept.push(shortcut);
    }
    hubFirstShortcut[hub + 1] = kept.length;
  }

  const keptShortcuts = kept.view();
  const heads = keptShortcuts.map((shortcut) => shortcuts.shortcutHead[shortcut]);
  const keptBounds = {} as Record<BoundName, Int32Array>;
  for (const [name, costs] of bounds) {
    const keptCosts = sharedArray(Int32Array, 2 * keptShortcuts.length);
    for (let index = 0; index < keptShortcuts.length; index++) {
      keptCosts[2 * index] = costs[2 * keptShortcuts[index]];
      keptCosts[2 * index + 1] = costs[2 * keptShortcuts[index] + 1];
    }
    keptBounds[name] = keptCosts;
  }
  return { hubFirstShortcut, shortcutHead: sharedCopy(Uint32Array, heads), ...keptBounds };
}
