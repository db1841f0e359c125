import { BOUND_UNITS_PER_S, type BoundName } from '../cost/bounds';
import type { Graph } from '../graph/graph';
import { ArcFlag } from '../graph/layout';
import { findChainEnd } from '../graph/turns';
import { Potential } from '../hierarchy/Potential';
import { getMaxDetourS } from './detourLimit';

/**
 * A stretch of road that lies both on the best way from the origin and on the best way to the
 * destination, for each of its points. A long one marks a natural alternative route.
 */
export interface Plateau {
  hubs: number[];
  /** The first and last of them, as they are driven. */
  entry: number;
  exit: number;
  lengthS: number;
  /** How much more than the best route a route along it costs. */
  extraS: number;
}

const MIN_LENGTH_SHARE = 0.08;
/** A short trip has few plateaus and each search is cheap, so its threshold is lower. */
const SHORT_TRIP_MIN_LENGTH_SHARE = 0.05;
const SHORT_TRIP_MAX_S = 1200;
/** How many hubs are looked around, in all, to find where the plateaus end. */
const SURVEY_HUBS = 250;

const promise = ({ lengthS, extraS }: Plateau): number => lengthS - extraS / 2;

/** Finds plateaus under the bounds alone, by sampling the hubs that the hierarchy cuts the map at. */
export class Plateaus {
  private readonly fromOrigin: Potential;
  private readonly toDestination: Potential;

  constructor(private readonly graph: Graph) {
    this.fromOrigin = new Potential(graph, 1);
    this.toDestination = new Potential(graph, 0);
  }

  /** The plateaus beside a route, given as its hubs. The most promising come first. */
  beside(routeHubs: readonly number[], bound: BoundName): Plateau[] {
    const { graph, fromOrigin, toDestination } = this;
    if (routeHubs.length < 2) return [];
    const last = routeHubs.length - 1;
    fromOrigin.reset(graph[bound], [routeHubs[0]], [0]);
    toDestination.reset(graph[bound], [routeHubs[last]], [0]);
    const best = toDestination.at(routeHubs[0]);
    const bestS = best / BOUND_UNITS_PER_S;
    const maxExtraS = getMaxDetourS(bestS);
    for (const share of [0.25, 0.5, 0.75, 1]) toDestination.at(routeHubs[Math.round(share * last)]);

    // Costs are whole numbers, so hubs on one plateau have exactly the same cost through them.
    const byCost = new Map<number, Plateau>();
    for (const hub of toDestination.known) {
      const cost = this.costThrough(hub);
      const extraS = (cost - best) / BOUND_UNITS_PER_S;
      if (extraS === 0 || extraS > maxExtraS) continue;
      const plateau = byCost.get(cost);
      if (plateau) this.extend(plateau, hub);
      else byCost.set(cost, { hubs: [hub], entry: hub, exit: hub, lengthS: 0, extraS });
    }

    const byPromise = (a: Plateau, b: Plateau): number => promise(b) - promise(a);
    const plateaus = [...byCost.values()].sort(
      (a, b) => b.lengthS - a.lengthS || a.extraS - b.extraS,
    );
    let allowance = SURVEY_HUBS;
    for (const plateau of plateaus) {
      while (allowance-- > 0 && this.stepBeyond(plateau, plateau.entry));
      while (allowance-- > 0 && this.stepBeyond(plateau, plateau.exit));
    }
    const minLengthS =
      bestS * (bestS <= SHORT_TRIP_MAX_S ? SHORT_TRIP_MIN_LENGTH_SHARE : MIN_LENGTH_SHARE);
    return plateaus
      .filter((each) => each.lengthS >= minLengthS && promise(each) > 0)
      .sort(byPromise);
  }

  /** The arc by which a plateau leaves its first hub. */
  firstArcOf({ entry }: Plateau): number | undefined {
    const cost = this.costThrough(entry);
    const isOnward = (hub: number): boolean =>
      this.costThrough(hub) === cost && this.fromOrigin.at(hub) > this.fromOrigin.at(entry);
    return this.linksOf(entry).find(
      ({ arc, hub }) => this.graph.arcFlags[arc] & ArcFlag.open && isOnward(hub),
    )?.arc;
  }

  private costThrough(hub: number): number {
    return this.fromOrigin.at(hub) + this.toDestination.at(hub);
  }

  private extend(plateau: Plateau, hub: number): void {
    const { fromOrigin } = this;
    plateau.hubs.push(hub);
    if (fromOrigin.at(hub) < fromOrigin.at(plateau.entry)) plateau.entry = hub;
    if (fromOrigin.at(hub) > fromOrigin.at(plateau.exit)) plateau.exit = hub;
    plateau.lengthS =
      (fromOrigin.at(plateau.exit) - fromOrigin.at(plateau.entry)) / BOUND_UNITS_PER_S;
  }

  /** Adds the neighbours of one end that are on the plateau too, and tells whether it grew. */
  private stepBeyond(plateau: Plateau, end: number): boolean {
    const { lengthS } = plateau;
    const cost = this.costThrough(end);
    for (const { hub } of this.linksOf(end)) {
      if (this.costThrough(hub) === cost) this.extend(plateau, hub);
    }
    return plateau.lengthS > lengthS;
  }

  private linksOf(hub: number): { arc: number; hub: number }[] {
    const { graph } = this;
    const { junctionFirstArm, armArc, arcFlags } = graph;
    const junction = graph.hubJunction[hub];
    const links = [];
    for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
      if (arcFlags[armArc[arm]] & ArcFlag.inward) continue;
      const last = findChainEnd(graph, armArc[arm]);
      links.push({ arc: armArc[arm], hub: graph.junctionHub[graph.arcHead[last]] });
    }
    return links;
  }
}
