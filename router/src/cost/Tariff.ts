import { ArcFlag, type RoadNetwork } from '../graph/layout';
import { armCountOf } from '../graph/read';
import { ISLAND_TIP_STEPS, isUturn, turnSteps } from '../graph/turns';
import type { Pace } from './bounds';
import { LAST_RESORT } from './lastResorts';
import type { Price } from './price';
import {
  FERRY_WAIT_S,
  TURN_TABLES,
  type TurnTable,
  UTURN_PENALTY_S,
  UTURN_S,
  uturnPenaltyS,
} from './turnCosts';

const { ferry: FERRY, roundabout: ROUNDABOUT } = ArcFlag;

/** Times and prices arcs and turns for one vehicle, asking for each profile's price only once. */
export class Tariff {
  readonly leastUturnCost: number;
  private readonly turns: TurnTable;
  /** For each profile and direction, an index into `prices` plus one. */
  private readonly slots: Uint32Array;
  private readonly prices: Price[] = [];

  constructor(
    readonly graph: RoadNetwork,
    readonly pace: Pace,
    /** What every U-turn costs, wherever it is made. */
    readonly uturnPenalty: number,
    private readonly quote: (arc: number) => Price,
  ) {
    this.leastUturnCost = UTURN_S + uturnPenalty + UTURN_PENALTY_S.turningPlace;
    this.turns = TURN_TABLES[pace];
    this.slots = new Uint32Array(2 * graph.profileFacts.length);
  }

  priceOf(arc: number): Price {
    const key = 2 * this.graph.edgeProfile[arc >> 1] + (arc & 1);
    return this.prices[(this.slots[key] ||= this.prices.push(this.quote(arc))) - 1];
  }

  /** Free-flow time for a whole arc. */
  arcSeconds(arc: number, price: Price): number {
    const { edgeLengthM, edgeSpeedMps, arcWaitS } = this.graph;
    const inBends = 1 / edgeSpeedMps[arc >> 1];
    const perM = price.secondsPerM > inBends ? price.secondsPerM : inBends;
    return edgeLengthM[arc >> 1] * perM + arcWaitS[arc];
  }

  /** The time and penalties of a whole arc, for a search that counts so much of its exposure. */
  arcCost(arc: number, price: Price, caution: number): number {
    const perM = price.penaltyPerM + caution * price.exposurePerM;
    return this.arcSeconds(arc, price) + this.graph.edgeLengthM[arc >> 1] * perM + price.penalty;
  }

  turnSeconds(from: number, to: number): number {
    return this.turn(from, to, 0);
  }

  /** The time and penalties of a turn. Entering a zone is charged apart. */
  turnCost(from: number, to: number): number {
    return this.turn(from, to, 1);
  }

  private turn(from: number, to: number, penaltyShare: number): number {
    const { graph } = this;
    const { arcFlags } = graph;
    const steps = turnSteps(graph, from, to);
    if (Math.abs(steps) >= ISLAND_TIP_STEPS && isUturn(graph, from, to)) {
      return UTURN_S + penaltyShare * (this.uturnPenalty + uturnPenaltyS(graph, from));
    }
    if ((arcFlags[from] | arcFlags[to]) & (FERRY | ROUNDABOUT)) {
      return arcFlags[to] & ~arcFlags[from] & FERRY ? FERRY_WAIT_S : 0;
    }
    const seconds = this.turns.seconds[steps + 128];
    if (seconds === 0) return 0;
    const isBend = armCountOf(graph, graph.arcHead[from]) === 2;
    return isBend ? 0 : seconds + penaltyShare * this.turns.penalty[steps + 128];
  }
}

export const zoneEntryCost = (from: Price, to: Price): number =>
  to.zones & ~from.zones ? LAST_RESORT.accessZone : 0;
