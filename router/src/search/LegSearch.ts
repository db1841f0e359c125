import { LEAST_LAST_RESORT } from '../cost/lastResorts';
import type { Tariff } from '../cost/Tariff';
import type { Progress, Weighting } from '../cost/Weighting';
import type { Graph } from '../graph/graph';
import { tailOf } from '../graph/read';
import { arcOfState } from '../graph/turns';
import { Approach } from './Approach';
import { Frontier } from './Frontier';
import { type Stage, STAGES, WALLED_IN } from './stages';

const ESCAPE_STEPS = 200;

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
  stages?: readonly Stage[];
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
  private stages: readonly Stage[] = [];

  constructor(
    private readonly graph: Graph,
    private readonly defaultStages = STAGES,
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

  /** The most backward steps that a search of this plan took to get past the obstacles at its goal. */
  get wallSteps(): number {
    return this.wall?.steps ?? 0;
  }

  forgetWall(): void {
    this.wall = null;
  }

  /** The cheapest way from any start to any goal, if one is within the limits. */
  find(
    weighting: Weighting,
    starts: readonly Progress[],
    goals: readonly Goal[],
    { maxCost = Infinity, stages = this.defaultStages }: SearchLimits = {},
  ): Leg | null {
    this.stages = stages;
    return this.reach(weighting, this.setOut(weighting, starts, goals), goals, maxCost);
  }

  /** The cheapest way to each goal. All that is learnt on the way to one serves for the next. */
  findEach(
    weighting: Weighting,
    starts: readonly Progress[],
    goals: readonly Goal[],
    { stages = this.defaultStages }: SearchLimits = {},
  ): (Leg | null)[] {
    this.stages = stages;
    const localBranches = this.setOut(weighting, starts, goals);
    return goals.map((goal) => this.reach(weighting, localBranches, [goal], Infinity));
  }

  /** A quick local guess at whether `arcs` can be both reached and left with no last resort. */
  isLikelyThroughRoad(weighting: Weighting, arcs: readonly number[]): boolean {
    return (
      this.frontier.canEscape(weighting, arcs[arcs.length - 1], ESCAPE_STEPS) &&
      this.approach.frontier.canEscape(weighting, arcs[0] ^ 1, ESCAPE_STEPS)
    );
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
    const secondStage = this.stages === this.defaultStages ? this.secondStage : 1;
    let stage = 0;
    let wallCost = Infinity;
    let leastSteps = wall?.tariff === tariff && wall.goalArc === goalArc ? wall.steps : 0;
    do {
      this.beginStage(stage, leastSteps, wallCost);
      for (let label; (label = this.advanceTo(goalJunctions, best.cost)) >= 0;) arrive(label);
      const canWiden =
        approach.steps < WALLED_IN.mostSteps && approach.frontier.leastKey < Infinity;
      if (frontier.isStalled && canWiden) {
        const stepsSinceWall = approach.steps - approach.stepsToLastWall;
        leastSteps =
          approach.steps + Math.max(WALLED_IN.leastSteps, WALLED_IN.growth * stepsSinceWall);
        wallCost = WALLED_IN.stallCostShare * frontier.stallCost;
      } else {
        stage = Math.max(stage + 1, secondStage);
        leastSteps = Math.min(leastSteps, approach.steps);
        wallCost = Infinity;
      }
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
  private beginStage(stage: number, leastSteps: number, wallCost: number): void {
    const { stages, approach, frontier } = this;
    const listed = Math.min(stage, stages.length - 1);
    const { steps, approachSteps, inflation, maxStalledSteps = Infinity } = stages[listed];
    this.checkpoint?.();
    this.stepsLeft = steps;
    this.maxStalledSteps = maxStalledSteps;
    if (inflation > 1 && stages === this.defaultStages) this.secondStage = listed;
    approach.inflation = inflation;
    approach.widen(leastSteps + approachSteps + steps * (stage - listed), wallCost);
    frontier.reopenAbove = inflation > 1 ? LEAST_LAST_RESORT : 0;
    frontier.defersSideRoads = inflation > 1;
    frontier.follow(approach);
  }
}
