import { LAST_RESORT } from '../cost/lastResorts';
import type { Progress, Weighting } from '../cost/Weighting';
import type { Graph } from '../graph/graph';
import { tailOf } from '../graph/read';
import { arcOfState } from '../graph/turns';
import { Approach } from './Approach';
import { Frontier } from './Frontier';

/** Arcs that a leg may end by driving, and what they cost without the turns onto each. */
export interface Goal {
  arcs: readonly number[];
  cost: number;
}

export interface Leg extends Progress {
  /** Indexes into the starts and the goals. */
  start: number;
  goal: number;
  /** From after the start's arc to the end of the goal's. */
  arcs: number[];
}

/** How hard to look around the goal, and how far to trust the bound, for so many forward steps. */
export interface Stage {
  steps: number;
  approachSteps: number;
  inflation: number;
}

/**
 * Nearly every search ends in the exact stages. One whose costs are far above the bounds, as when
 * avoiding motorways across the country, goes on to trade a little exactness for time.
 */
export const STAGES: readonly Stage[] = [
  { steps: 1500, approachSteps: 40, inflation: 1 },
  { steps: 6000, approachSteps: 400, inflation: 1 },
  { steps: 12000, approachSteps: 2500, inflation: 1 },
  { steps: 8000, approachSteps: 5000, inflation: 1.03 },
  { steps: 12000, approachSteps: 10000, inflation: 1.1 },
  { steps: 20000, approachSteps: 25000, inflation: 1.25 },
  { steps: 50000, approachSteps: 60000, inflation: 1.5 },
];

/** Finds the cheapest way from any start to any goal, by A*. Reuse one for all of a thread's searches. */
export class LegSearch {
  /** Called between stages, so that a search that is no longer wanted can be ended by throwing. */
  checkpoint?: () => void;
  private readonly frontier: Frontier;
  private readonly approach: Approach;
  private stepsLeft = 0;

  constructor(
    private readonly graph: Graph,
    private readonly stages = STAGES,
  ) {
    this.frontier = new Frontier(graph, 0);
    this.approach = new Approach(graph);
  }

  find(
    weighting: Weighting,
    starts: readonly Progress[],
    goals: readonly Goal[],
    under = Infinity,
  ): Leg | null {
    const { graph, frontier, approach } = this;
    const goalJunctions = goals.map(({ arcs }) => tailOf(graph, arcs[0]));
    const endArcs = [
      ...starts.map(({ state }) => arcOfState(graph, state)),
      ...goals.map(({ arcs }) => arcs[0]),
    ];
    const localBranches = [...new Set(endArcs.map((arc) => graph.edgeBranch[arc >> 1]))];
    const fromGoals = goals.map(({ arcs, cost }) => ({ state: arcs[0] ^ 1, cost }));
    frontier.start(weighting, localBranches, starts);
    approach.start(weighting, localBranches, fromGoals);

    const best = { label: -1, goal: -1, state: -1, cost: under };
    for (let stage = 0; stage === 0 || frontier.leastKey < best.cost; stage++) {
      this.stepsLeft = this.beginStage(stage);
      for (let label; (label = this.advanceTo(goalJunctions, best.cost)) >= 0;) {
        const reached = { state: frontier.labels.state[label], cost: frontier.labels.cost[label] };
        for (const [goal, { arcs, cost }] of goals.entries()) {
          if (goalJunctions[goal] !== frontier.junctionOf(label)) continue;
          const end = arcs.reduce((progress, arc) => weighting.turnOnto(progress, arc), reached);
          end.cost += cost;
          if (end.cost < best.cost) Object.assign(best, end, { label, goal });
        }
      }
    }
    if (best.label < 0) return null;
    const { start, arcs } = frontier.trace(best.label);
    const { goal, state, cost } = best;
    return { state, cost, start, goal, arcs: arcs.concat(goals[goal].arcs) };
  }

  /** The next label at one of these junctions, or -1 when the stage or the search is over. */
  private advanceTo(junctions: readonly number[], under: number): number {
    const { frontier } = this;
    while (this.stepsLeft-- > 0 && frontier.leastKey < under) {
      const label = frontier.advance();
      if (label >= 0 && junctions.includes(frontier.junctionOf(label))) return label;
    }
    return -1;
  }

  /** Gives the stage's forward steps. Past the last stage, both sides take equal turns. */
  private beginStage(index: number): number {
    const { stages, approach, frontier } = this;
    const { steps, approachSteps, inflation } = stages[Math.min(index, stages.length - 1)];
    this.checkpoint?.();
    approach.inflation = inflation;
    approach.widen(approachSteps + steps * Math.max(0, index - stages.length + 1));
    frontier.reopenAbove = inflation > 1 ? LAST_RESORT.newLane / 2 : 0;
    frontier.follow(approach);
    return steps;
  }
}
