import FlatQueue from 'flatqueue';

import { LEAST_LAST_RESORT } from '../cost/lastResorts';
import { zoneEntryCost } from '../cost/Tariff';
import type { Progress, Weighting } from '../cost/Weighting';
import { ArcFlag, type RoadNetwork } from '../graph/layout';
import { arcOfState, findMove, findStraightestArm, onwardArc } from '../graph/turns';
import { Labels, Phase } from './Labels';

const { open: OPEN, inward: INWARD, endsAtHub: ENDS_AT_HUB } = ArcFlag;

/** A lower bound on the cost from a hub's junction to the far end of the search. */
export interface Guide {
  remainingFrom(junction: number): number;
}

/**
 * One direction of a search. It leaps from hub to hub, and goes arc by arc, into culs-de-sac too,
 * only in the *local* branches where the trip starts and ends. Run backwards, it follows the
 * reverse of each arc that would be driven.
 */
export class Frontier {
  readonly labels: Labels;
  /** A gain smaller than this does not bring back a state that has been expanded. */
  reopenAbove = 0;
  /** With an inflated guide, keys fall along a good route, so its side roads need never be tried. */
  defersSideRoads = false;
  private readonly hubQueue = new FlatQueue<number>();
  private readonly localQueue = new FlatQueue<number>();
  /** Expanded labels whose U-turn is not queued yet, since few searches ever need one. */
  private deferredUturns: number[] = [];
  private leastUturnKey = Infinity;
  private localBranches: readonly number[] = [];
  private guide: Guide | null = null;
  /** The least remaining cost of any label queued so far, and that label's key. */
  private readonly nearest = { remaining: Infinity, key: Infinity };
  private weighting!: Weighting;

  constructor(
    private readonly graph: RoadNetwork,
    private readonly backwards: 0 | 1,
  ) {
    this.labels = new Labels(graph.arcHead.length + graph.sequenceArc.length);
  }

  start(weighting: Weighting, localBranches: readonly number[], starts: readonly Progress[]): void {
    this.weighting = weighting;
    this.localBranches = localBranches;
    this.guide = null;
    this.reopenAbove = 0;
    this.defersSideRoads = false;
    this.labels.count = 0;
    this.clearHubQueue();
    this.localQueue.clear();
    starts.forEach(({ state, cost }, index) => this.offer(state, cost, ~index));
  }

  /** Orders the waiting hubs afresh. */
  follow(guide: Guide): void {
    this.guide = guide;
    this.nearest.remaining = Infinity;
    this.clearHubQueue();
    for (let label = 0; label < this.labels.count; label++) {
      if (this.labels.phase[label] !== Phase.finished && this.isAtHub(label)) this.enqueue(label);
    }
  }

  /** No route through what is still waiting costs less than this. */
  get leastKey(): number {
    if (this.localQueue.length > 0) return -Infinity;
    return Math.min(this.hubQueue.peekValue() ?? Infinity, this.leastUturnKey);
  }

  /** The way that has come nearest the goal took a last resort, and no other is catching up. */
  get isStalled(): boolean {
    return this.stallCost > LEAST_LAST_RESORT && this.leastKey > -Infinity;
  }

  /** How much dearer the way that has come nearest the goal is than the cheapest one waiting. */
  get stallCost(): number {
    return this.nearest.key - this.leastKey;
  }

  junctionOf(label: number): number {
    return this.graph.arcHead[this.arcOf(label)];
  }

  labelsAt(junctions: readonly number[]): number[] {
    const found: number[] = [];
    for (let label = 0; label < this.labels.count; label++) {
      if (junctions.includes(this.junctionOf(label))) found.push(label);
    }
    return found;
  }

  isAtHub(label: number): boolean {
    return (this.graph.arcFlags[this.arcOf(label)] & ENDS_AT_HUB) !== 0;
  }

  /** The least that a label has cost by the time it leaves its junction in a way not yet tried. */
  waitingCost(label: number): number {
    const { cost, phase } = this.labels;
    return cost[label] + (phase[label] < Phase.expanded ? 0 : this.weighting.tariff.leastUturnCost);
  }

  /** Takes the next label in order. Gives it, or -1 if it is stale or only its U-turn was left. */
  advance(): number {
    const { labels, localQueue, hubQueue } = this;
    const isLocal = localQueue.length > 0;
    if (this.leastKey === this.leastUturnKey) this.enqueueUturns();
    const key = hubQueue.peekValue();
    const label = (isLocal ? localQueue : hubQueue).pop()!;
    const phase = labels.phase[label];
    if (phase === Phase.finished) return -1;

    const arc = this.arcOf(label);
    labels.phase[label] = Phase.finished;
    if (phase === Phase.expanded) {
      this.drive(label, arc, arc ^ 1);
      return -1;
    }
    if (!isLocal && this.defersSideRoads && phase === Phase.open) {
      labels.phase[label] = Phase.partlyExpanded;
      hubQueue.push(label, key!);
      this.drive(label, arc, findStraightestArm(this.graph, arc));
      return label;
    }
    if (!isLocal) {
      labels.phase[label] = Phase.expanded;
      this.deferredUturns.push(label);
      const uturnKey = key! + this.weighting.tariff.leastUturnCost;
      if (uturnKey < this.leastUturnKey) this.leastUturnKey = uturnKey;
    }
    const { junctionFirstArm, armArc, arcHead } = this.graph;
    const end = junctionFirstArm[arcHead[arc] + 1];
    for (let arm = junctionFirstArm[arcHead[arc]]; arm < end; arm++) {
      if (isLocal || armArc[arm] !== (arc ^ 1)) this.drive(label, arc, armArc[arm]);
    }
    return label;
  }

  /** Whether `steps` hubs can be reached from the end of `arc` with no last resort. */
  canEscape(weighting: Weighting, arc: number, steps: number): boolean {
    this.start(weighting, [this.graph.edgeBranch[arc >> 1]], [{ state: arc, cost: 0 }]);
    for (let stepCount = 0; stepCount < steps; this.advance()) {
      if (this.leastKey >= LEAST_LAST_RESORT) return false;
      if (this.leastKey > -Infinity) stepCount++;
    }
    return true;
  }

  /** The start that a label comes from, and the arcs since that start's own. */
  trace(last: number): { start: number; arcs: number[] } {
    const { graph, labels } = this;
    const arcs: number[] = [];
    let label = last;
    for (; labels.parent[label] >= 0; label = labels.parent[label]) {
      let back = this.arcOf(label) ^ 1;
      const leapt = !this.isLocal(back);
      for (
        arcs.push(back ^ 1);
        leapt && !(graph.arcFlags[back] & ENDS_AT_HUB);
        arcs.push(back ^ 1)
      ) {
        back = onwardArc(graph, back);
      }
    }
    return { start: ~labels.parent[label], arcs: arcs.reverse() };
  }

  private arcOf(label: number): number {
    return arcOfState(this.graph, this.labels.state[label]);
  }

  private isLocal(arc: number): boolean {
    const { localBranches } = this;
    const branch = this.graph.edgeBranch[arc >> 1];
    for (let index = 0; index < localBranches.length; index++) {
      if (localBranches[index] === branch) return true;
    }
    return false;
  }

  /** Leaves a label's junction by one arm, and goes on to the next hub or local junction. */
  private drive(label: number, arrivedBy: number, arm: number): void {
    const { graph, weighting, backwards } = this;
    const { arcFlags } = graph;
    const { tariff } = weighting;
    if (!(arcFlags[arm ^ backwards] & OPEN)) return;
    const isLocal = this.isLocal(arm);
    if (!isLocal && arcFlags[arm] & INWARD) return;

    let state = this.labels.state[label];
    let cost = this.labels.cost[label];
    let from = arrivedBy;
    let fromPrice = tariff.priceOf(from ^ backwards);
    for (let arc = arm; arcFlags[arc ^ backwards] & OPEN; arc = onwardArc(graph, arc)) {
      const price = tariff.priceOf(arc ^ backwards);
      const move = findMove(graph, state, arc, backwards);
      state = move < 0 ? arc : graph.moveTo[move];
      if (move >= 0) cost += weighting.prices.moveCost(move);
      cost += tariff.turnCost(backwards ? arc ^ 1 : from, backwards ? from ^ 1 : arc);
      cost += backwards ? zoneEntryCost(price, fromPrice) : zoneEntryCost(fromPrice, price);
      cost += weighting.arcCost(arc ^ backwards, price);
      if (isLocal || arcFlags[arc] & ENDS_AT_HUB) return this.offer(state, cost, label);
      from = arc;
      fromPrice = price;
    }
  }

  private offer(state: number, cost: number, parent: number): void {
    const { labels } = this;
    const rival = labels.find(state);
    if (rival >= 0) {
      const needed = labels.phase[rival] === Phase.open ? 0 : this.reopenAbove;
      if (cost >= labels.cost[rival] - needed) return;
      labels.phase[rival] = Phase.finished;
    } else if (cost === Infinity) return;

    const label = labels.add(state, cost, parent);
    if (this.isAtHub(label)) this.enqueue(label);
    else this.localQueue.push(label, cost);
  }

  private clearHubQueue(): void {
    this.hubQueue.clear();
    this.deferredUturns = [];
    this.leastUturnKey = Infinity;
  }

  private enqueueUturns(): void {
    for (const label of this.deferredUturns) this.enqueue(label);
    this.deferredUturns = [];
    this.leastUturnKey = Infinity;
  }

  private enqueue(label: number): void {
    const remaining = this.guide ? this.guide.remainingFrom(this.junctionOf(label)) : 0;
    if (remaining === Infinity) return;
    this.hubQueue.push(label, this.waitingCost(label) + remaining);
    if (remaining < this.nearest.remaining) {
      this.nearest.remaining = remaining;
      this.nearest.key = this.labels.cost[label] + remaining;
    }
  }
}
