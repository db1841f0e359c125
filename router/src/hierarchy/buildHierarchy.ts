import {
  BOUND_UNITS_PER_S,
  type BoundName,
  boundName,
  CAUTION,
  PACES,
  PREFERENCES,
  UNREACHABLE,
} from '../cost/bounds';
import { ProfileTable } from '../cost/ProfileTable';
import { sharedArray } from '../graph/arrays';
import type { Hierarchy, RoadNetwork } from '../graph/layout';
import { contract, customise, type Shortcuts } from './contract';
import { dissect } from './dissect';
import { priceLinks } from './linkCosts';
import { type HubGraph, linkHubs } from './links';
import { pruneShortcuts } from './prune';

/** Where each link's cost goes in a bound, or -1 for a link that returns to its own hub. */
function slotLinks(hubs: HubGraph, rankOf: Uint32Array, shortcuts: Shortcuts): Int32Array {
  const { hubFirstShortcut, shortcutHead } = shortcuts;
  return Int32Array.from(hubs.linkHead, (head, link) => {
    const from = rankOf[hubs.linkHead[hubs.linkTwin[link]]];
    const to = rankOf[head];
    if (from === to) return -1;
    const shortcut = shortcutHead.indexOf(Math.max(from, to), hubFirstShortcut[Math.min(from, to)]);
    return 2 * shortcut + (from < to ? 0 : 1);
  });
}

/** Builds the hierarchy of hubs, and prices it once for each pace and preference. */
export function buildHierarchy(network: RoadNetwork): Hierarchy & Record<BoundName, Int32Array> {
  const hubs = linkHubs(network);
  const order = dissect(hubs, network.pointCoordinates);
  const rankOf = new Uint32Array(order.length);
  order.forEach((hub, rank) => (rankOf[hub] = rank));
  const shortcuts = contract(hubs, order, rankOf);
  const slots = slotLinks(hubs, rankOf, shortcuts);

  const profiles = new ProfileTable(network);
  const bounds = new Map<BoundName, Int32Array>();
  for (const pace of PACES) {
    const { base, exposure } = priceLinks(network, profiles, hubs.linkFirstArc, pace);
    for (const preference of PREFERENCES) {
      const costs = new Int32Array(2 * shortcuts.shortcutHead.length).fill(UNREACHABLE);
      slots.forEach((slot, link) => {
        if (slot < 0) return;
        const cost = base[link] + CAUTION[preference] * exposure[link];
        costs[slot] = Math.min(costs[slot], Math.floor(cost * BOUND_UNITS_PER_S));
      });
      customise(shortcuts, costs);
      bounds.set(boundName(pace, preference), costs);
    }
  }

  const pruned = pruneShortcuts(shortcuts, bounds);
  const { junctionHub } = hubs;
  const hubJunction = sharedArray(Uint32Array, order.length);
  junctionHub.forEach((hub, junction) => {
    if (hub < 0) return;
    junctionHub[junction] = rankOf[hub];
    hubJunction[rankOf[hub]] = junction;
  });
  return { junctionHub, hubJunction, ...pruned };
}
