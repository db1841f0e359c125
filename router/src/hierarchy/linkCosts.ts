import type { Pace } from '../cost/bounds';
import { gravityOf } from '../cost/lastResorts';
import { hasSigns } from '../cost/profile';
import type { ProfileTable } from '../cost/ProfileTable';
import { Tariff, zoneEntryCost } from '../cost/Tariff';
import { ArcFlag, type RoadNetwork } from '../graph/layout';
import { isOpen, tailOf } from '../graph/read';
import { onwardArc } from '../graph/turns';

/** A link's floor is its `base` plus as much of its `exposure` as the search counts, in seconds. */
export interface LinkCosts {
  base: Float64Array;
  exposure: Float64Array;
}

/** A barred link counts as more than any detour, and little enough for hundreds to add up. */
const BARRED_LINK_S = 20_000;

/** The cheapest turn off an arc. Whoever drives the arc pays at least this. */
function leastTurnOff(tariff: Tariff, arc: number): number {
  const { graph } = tariff;
  const { junctionFirstArm, armArc, arcHead } = graph;
  let least = tariff.leastUturnCost;
  for (let arm = junctionFirstArm[arcHead[arc]]; arm < junctionFirstArm[arcHead[arc] + 1]; arm++) {
    if (isOpen(graph, armArc[arm])) least = Math.min(least, tariff.turnCost(arc, armArc[arm]));
  }
  return least;
}

/** What every turn onto an arc costs, beyond what the arc before has been charged. */
function leastTurnOnto(tariff: Tariff, arc: number): number {
  const { graph } = tariff;
  const { junctionFirstArm, armArc } = graph;
  const junction = tailOf(graph, arc);
  let least = tariff.leastUturnCost;
  for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
    const before = armArc[arm] ^ 1;
    if (!isOpen(graph, before)) continue;
    const cost = tariff.turnCost(before, arc);
    if (cost === 0) return 0;
    least = Math.min(least, cost - leastTurnOff(tariff, before));
  }
  return least;
}

export function priceLinks(
  graph: RoadNetwork,
  profiles: ProfileTable,
  linkFirstArc: Uint32Array,
  pace: Pace,
): LinkCosts {
  const tariff = new Tariff(graph, pace, 0, (arc) => profiles.floorOf(arc, pace));
  const base = new Float64Array(linkFirstArc.length).fill(Infinity);
  const exposure = new Float64Array(linkFirstArc.length);
  linkFirstArc.forEach((first, link) => {
    let cost = 0;
    for (let arc = first; isOpen(graph, arc);) {
      const price = tariff.priceOf(arc);
      cost += tariff.arcCost(arc, price, 0);
      exposure[link] += graph.edgeLengthM[arc >> 1] * price.exposurePerM;
      if (graph.arcFlags[arc] & ArcFlag.endsAtHub) {
        cost += leastTurnOnto(tariff, first) + leastTurnOff(tariff, arc);
        base[link] = gravityOf(cost) > 0 ? BARRED_LINK_S : cost;
        return;
      }
      const next = onwardArc(graph, arc);
      const entry = zoneEntryCost(price, tariff.priceOf(next));
      // Any sign may already have put a bigger vehicle inside the zone.
      if (entry > 0 && !hasSigns(profiles.profileOf(arc))) cost += entry;
      cost += tariff.turnCost(arc, next);
      arc = next;
    }
  });
  return { base, exposure };
}
