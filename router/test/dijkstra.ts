import FlatQueue from 'flatqueue';

import { bannedSequences, crossoverUturns } from '../src/build/turnSequences';
import { zoneEntryCost } from '../src/cost/Tariff';
import { restrictionBinds } from '../src/cost/turnCosts';
import type { Weighting } from '../src/cost/Weighting';
import { ArcFlag } from '../src/graph/layout';
import { armsOf, isOpen } from '../src/graph/read';
import type { RandomMap } from './randomMap';

/**
 * The reference search: the least cost from the end of one arc to the end of another. It takes one
 * arc at a time and remembers the last few, with no hierarchy, bounds, leaps or turn automaton.
 */
export function dijkstraOn({ graph, restrictions }: RandomMap) {
  const sequences = restrictions
    .flatMap((restriction) => bannedSequences(graph, restriction))
    .concat(crossoverUturns(graph));
  const rulesOf = new Map<string, (typeof sequences)[number]['rule'][]>();
  const prefixes = new Set<string>();
  for (const { arcs, rule } of sequences) {
    rulesOf.set(arcs.join(), [...(rulesOf.get(arcs.join()) ?? []), rule]);
    arcs.forEach((_, length) => prefixes.add(arcs.slice(0, length).join()));
  }

  return (weighting: Weighting, start: number, goal: number): number => {
    const { tariff, prices } = weighting;
    const terms = { vehicle: prices.vehicle, window: prices.window, avoid: [] };
    const endBranches = [start, goal].map((arc) => graph.edgeBranch[arc >> 1]);
    const settled = new Set<string>();
    const queue = new FlatQueue<{ recent: number[]; arrived: boolean }>();
    queue.push({ recent: [start], arrived: false }, 0);

    while (queue.length > 0) {
      const cost = queue.peekValue()!;
      const { recent, arrived } = queue.pop()!;
      if (arrived) return cost;
      if (settled.has(recent.join())) continue;
      settled.add(recent.join());

      const from = recent.at(-1)!;
      for (const arc of armsOf(graph, graph.arcHead[from]).filter((arm) => isOpen(graph, arm))) {
        // Away from its ends, a route enters no cul-de-sac and turns round only at a hub.
        const turnsMidRoad = arc === (from ^ 1) && !(graph.arcFlags[from] & ArcFlag.endsAtHub);
        const isNearAnEnd = endBranches.includes(graph.edgeBranch[arc >> 1]);
        if (!isNearAnEnd && (turnsMidRoad || graph.arcFlags[arc] & ArcFlag.inward)) continue;

        const endings = recent.map((_, skipped) => [...recent.slice(skipped), arc]);
        const rules = endings.flatMap((ending) => rulesOf.get(ending.join()) ?? []);
        if (rules.some((rule) => rule !== 'uturn' && restrictionBinds(rule, terms))) continue;
        const price = tariff.priceOf(arc);
        const step =
          (rules.includes('uturn') ? tariff.uturnPenalty : 0) +
          tariff.turnCost(from, arc) +
          zoneEntryCost(tariff.priceOf(from), price) +
          weighting.arcCost(arc, price);
        const remembered = endings.find((ending) => prefixes.has(ending.join())) ?? [arc];
        queue.push({ recent: remembered, arrived: arc === goal }, cost + step);
      }
    }
    return Infinity;
  };
}
