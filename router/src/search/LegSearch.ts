import { LEAST_LAST_RESORT } from '../cost/lastResorts';
import type { Tariff } from '../cost/Tariff';
import type { Progress, Weighting } from '../cost/Weighting';
import type { Graph } from '../graph/graph';
import { tailOf } from '../graph/read';
import { arcOfState } from '../graph/turns';
import { Approach } from './Approach';
import { Frontier } from './Frontier';
import { STAGES, WALLED_IN } from './stages';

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

export interface SearchLimits {
  /** Legs that cost this much or more are not searched for. */
  maxCost?: number;
  /** Above 1, the search is quicker, and its result may cost up to this factor too much. */
  minInflation?: number;
}

/** Finds cheapest ways by A*. It holds scratch memory, so reuse one for all of a thread's plans. */
export class LegSearch {
  private readonly frontier: Frontier;
  private readonly approach: Approach;
  private checkpoint?: () => void;
  /** A plan's searches are alike, so each one skips the stages that were too little for another. */
  private secondStage = 1;
  /** The goal that took most steps to get out from, so that later searches take them at once. */
  private wall: { tariff: Tariff; goalArc: number; steps: number } | null = null;
  private stepsLeft = 0;
  private maxStalledSteps = Infinity;
  private minInflation = 1;

  constructor(
    private readonly graph: Graph,
    private readonly stages = STAGES,
  ) {
    this.frontier = new Frontier(graph, 0);
    this.approach = new Approach(graph);
  }

  /** The checkpoint is called between stages. Throwing from it ends the search. */
  beginPlan(checkpoint?: () => void): void {
    this.checkpoint = checkpoint;
    this.secondStage = 1;
    this.wall = null;
  }

  /** The cheapest way from any start to any goal, if one is within the limits. */
  find(
    weighting: Weighting,
    starts: readonly Progress[],
    goals: readonly Goal[],
    { maxCost = Infinity, minInflation = 1 }: SearchLimits = {},
  ): Leg | null {
    this.minInflation = minInflation;
    return this.reach(weighting, this.setOut(weighting, starts, goals), goals, maxCost);
  }

  /** The cheapest way to each goal. All that is learnt on the way to one serves for the next. */
  findEach(
    weighting: Weighting,
    starts: readonly Progress[],
    goals: readonly Goal[],
    { minInflation = 1 }: SearchLimits = {},
  ): (Leg | null)[] {
    this.minInflation = minInflation;
    const localBranches = this.setOut(weighting, starts, goals);
    return goals.map((goal) => this.reach(weighting, localBranches, [goal], Infinity));
  }

  private setOut(
    weighting: Weighting,
    starts: readonly Progress[],
    goals: readonly Goal[],
  ): number[] {
    const { graph } = this;
    const endArcs = [
      ...starts.map(({ state }) => arcOfState(graph, state)),
      ...goals.map(({ arcs }) => arcs[0]),
    ];
    const localBranches = [...new Set(endArcs.map((arc) => graph.edgeBranch[arc >> 1]))];
    this.frontier.start(weighting, localBranches, starts);
    return localBranches;
  }

  private reach(
    weighting: Weighting,
    localBranches: number[],
    goals: readonly Goal[],
    under: number,
  ): Leg | null {
    const { frontier } = this;
    const goalJunctions = goals.map(({ arcs }) => tailOf(this.graph, arcs[0]));
    const fromGoals = goals.map(({ arcs, cost }) => ({ state: arcs[0] ^ 1, cost }));
    this.approach.start(weighting, localBranches, fromGoals);

    const best = { label: -1, goal: -1, state: -1, cost: under };
    const arrive = (label: number): void => {
      const reached = { state: frontier.labels.state[label], cost: frontier.labels.cost[label] };
      goals.forEach(({ arcs, cost }, goal) => {
        if (goalJunctions[goal] !== frontier.junctionOf(label)) return;
        const end = arcs.reduce((progress, arc) => weighting.turnOnto(progress, arc), reached);
        end.cost += cost;
        if (end.cost < best.cost) Object.assign(best, end, { label, goal });
      });
    };

    frontier.labelsAt(goalJunctions).forEach(arrive);
    this.runStages(weighting.tariff, goals[0].arcs[0], goalJunctions, best, arrive);
    if (best.label < 0) return null;
    const { start, arcs } = frontier.trace(best.label);
    const { goal, state, cost } = best;
    return { state, cost, start, goal, arcs: arcs.concat(goals[goal].arcs) };
  }

  private runStages(
    tariff: Tariff,
    goalArc: number,
    goalJunctions: readonly number[],
    best: { cost: number },
    arrive: (label: number) => void,
  ): void {
    const { frontier, approach, wall } = this;
    let stage = 0;
    let leastSteps = wall?.tariff === tariff && wall.goalArc === goalArc ? wall.steps : 0;
    do {
      this.beginStage(stage, leastSteps);
      for (let label; (label = this.advanceTo(goalJunctions, best.cost)) >= 0;) arrive(label);
      if (frontier.isStalled && leastSteps < WALLED_IN.mostSteps) {
        leastSteps = Math.max(WALLED_IN.leastSteps, WALLED_IN.growth * leastSteps);
      } else stage = Math.max(stage + 1, this.secondStage);
    } while (frontier.leastKey < best.cost);
    const steps = approach.stepsToLastWall;
    if (steps > (wall?.steps ?? 0)) this.wall = { tariff, goalArc, steps };
  }

  /** The next label at one of these junctions, or -1 when the stage or the search is over. */
  private advanceTo(junctions: readonly number[], under: number): number {
    const { frontier } = this;
    let stalledSteps = 0;
    while (this.stepsLeft-- > 0 && frontier.leastKey < under) {
      stalledSteps = frontier.isStalled ? stalledSteps + 1 : 0;
      if (stalledSteps > this.maxStalledSteps) break;
      const label = frontier.advance();
      if (label >= 0 && junctions.includes(frontier.junctionOf(label))) return label;
    }
    return -1;
  }

  /** Past the last stage, both sides take equal turns. */
  private beginStage(stage: number, leastSteps: number): void {
    const { stages, approach, frontier } = this;
    const listed = Math.min(stage, stages.length - 1);
    const { steps, approachSteps, maxStalledSteps = Infinity } = stages[listed];
    const inflation = Math.max(stages[listed].inflation, this.minInflation);
    this.checkpoint?.();
    this.stepsLeft = steps;
    this.maxStalledSteps = maxStalledSteps;
    if (stages[listed].inflation > 1) this.secondStage = listed;
    approach.inflation = inflation;
    approach.widen(leastSteps + approachSteps + steps * (stage - listed));
    frontier.reopenAbove = inflation > 1 ? LEAST_LAST_RESORT : 0;
    frontier.defersSideRoads = inflation > 1;
    frontier.follow(approach);
  }
}
