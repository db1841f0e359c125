import { UNREACHABLE } from '../cost/bounds';
import { pruneShortcuts } from './prune';

/** Three hubs, all joined. The shortcuts are 0-1, 0-2 and 1-2. */
const TRIANGLE = {
  hubFirstShortcut: Uint32Array.of(0, 2, 3, 3),
  shortcutHead: Uint32Array.of(1, 2, 2),
};

function prune(fastestCosts: number[], widestCosts = fastestCosts) {
  const bounds = new Map([
    ['bound_car_fastest', Int32Array.from(fastestCosts)],
    ['bound_car_widest', Int32Array.from(widestCosts)],
  ] as const);
  return pruneShortcuts(TRIANGLE, bounds);
}

it('removes a shortcut that costs more than the path through another hub', () => {
  const pruned = prune([1, 2, 9, 9, 3, 4]);
  expect([...pruned.hubFirstShortcut]).toEqual([0, 1, 2, 2]);
  expect([...pruned.shortcutHead]).toEqual([1, 2]);
  expect([...pruned.bound_car_fastest]).toEqual([1, 2, 3, 4]);
});

it('keeps a shortcut that is the shortest path in one direction', () => {
  expect([...prune([1, 2, UNREACHABLE, 5, 3, 4]).shortcutHead]).toEqual([1, 2, 2]);
});

it('keeps a shortcut that is the shortest path under one bound', () => {
  expect([...prune([1, 2, 9, 9, 3, 4], [1, 2, 3, 9, 3, 4]).shortcutHead]).toEqual([1, 2, 2]);
});

it("keeps the shortcut to a hub's parent, whatever it costs", () => {
  expect([...prune([9, 9, 1, 2, 3, 4]).shortcutHead]).toEqual([1, 2, 2]);
});
