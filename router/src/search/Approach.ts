import { BOUND_UNITS_PER_S, UNREACHABLE } from '../cost/bounds';
import { LEAST_LAST_RESORT } from '../cost/lastResorts';
import type { Progress, Weighting } from '../cost/Weighting';
import type { Graph } from '../graph/graph';
import { Potential } from '../hierarchy/Potential';
import { Frontier, type Guide } from './Frontier';
import { Phase } from './Labels';

/** Leaves room to add the longest route's bound to a seed without reaching `UNREACHABLE`. */
const DEAREST_SEED = UNREACHABLE >> 1;
/** Obstacles often come in a row. */
const STEPS_PAST_WALL = 300;

/**
 * Bounds the cost to a goal. The hierarchy knows nothing of this vehicle's obstacles, so an exact
 * search backwards covers the roads around the goal, and the hierarchy measures only to its rim.
 * A low bridge before the gate then counts in the bound from the very start of the trip.
 */
export class Approach implements Guide {
  /** Above 1, the bound is overstated, and a route may cost up to this factor too much. */
  inflation = 1;
  /** How many steps the exact search had taken when it last had to use a last resort. */
  stepsToLastWall = 0;
  /** How many it has taken in all. */
  steps = 0;
  readonly frontier: Frontier;
  private readonly toRim: Potential;
  /** The least exact cost from each junction inside the rim. */
  private readonly inside = new Map<number, number>();
  private rimCost = 0;
  private bound: Int32Array = new Int32Array();

  constructor(private readonly graph: Graph) {
    this.frontier = new Frontier(graph, 1);
    this.toRim = new Potential(graph, 0);
  }

  start(weighting: Weighting, localBranches: readonly number[], goals: readonly Progress[]): void {
    this.bound = this.graph[weighting.bound];
    this.steps = this.stepsToLastWall = this.rimCost = 0;
    this.inside.clear();
    this.frontier.start(weighting, localBranches, goals);
  }

  /** Continues the exact search to `steps` hub steps in all, or until its cost rises by `wallCost`. */
  widen(steps: number, wallCost: number): void {
    const { frontier, inside } = this;
    const maxRimCost = this.rimCost + wallCost;
    let maxSteps = steps;
    for (let key = frontier.leastKey; key < Infinity; key = frontier.leastKey) {
      const atHub = key > -Infinity;
      if (atHub) {
        if (key > this.rimCost + LEAST_LAST_RESORT) this.stepsToLastWall = this.steps;
        this.rimCost = key;
        if (key >= maxRimCost) maxSteps = Math.min(maxSteps, this.steps + STEPS_PAST_WALL);
        if (this.steps++ >= maxSteps) break;
      }
      const label = frontier.advance();
      if (!atHub || label < 0) continue;
      const junction = frontier.junctionOf(label);
      if (!inside.has(junction)) inside.set(junction, key);
    }

    const hubs: number[] = [];
    const costs: number[] = [];
    for (let label = 0; label < frontier.labels.count; label++) {
      if (frontier.labels.phase[label] === Phase.finished) continue;
      const beyondRim = (frontier.waitingCost(label) - this.rimCost) * BOUND_UNITS_PER_S;
      hubs.push(this.graph.junctionHub[frontier.junctionOf(label)]);
      costs.push(Math.min(beyondRim, DEAREST_SEED) | 0);
    }
    this.toRim.reset(this.bound, hubs, costs);
  }

  remainingFrom(junction: number): number {
    const exact = this.inside.get(junction);
    if (exact !== undefined) return exact;
    const units = this.toRim.at(this.graph.junctionHub[junction]);
    if (units === UNREACHABLE) return Infinity;
    return this.rimCost + (units * this.inflation) / BOUND_UNITS_PER_S;
  }
}
