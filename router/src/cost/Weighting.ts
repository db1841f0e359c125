import type { RoadNetwork } from '../graph/layout';
import { arcOfState, findMove } from '../graph/turns';
import { delayOn, isClosed, type TrafficSnapshot } from '../traffic/snapshot';
import { type BoundName, boundName, CAUTION, type Preference } from './bounds';
import { LANE_EXPOSURE_PER_M } from './exposure';
import { LAST_RESORT } from './lastResorts';
import { type Price, Zone } from './price';
import { type Tariff, zoneEntryCost } from './Tariff';
import type { TripPrices } from './TripPrices';

/** What a request adds to the prices. None of it may lower a cost, or the bounds would be wrong. */
export interface Surcharges {
  traffic?: TrafficSnapshot | null;
  excludedWays?: ReadonlySet<number>;
  /** Access-only edges that this trip would merely pass through. */
  crossedZoneEdges?: ReadonlySet<number>;
  /** When given, every lane but these edges is a last resort. */
  toleratedEdges?: ReadonlySet<number>;
}

/** How far a route has got: the turn automaton's state at the end of its last arc, and its cost. */
export interface Progress {
  state: number;
  cost: number;
}

/** The costs that one search minimises. */
export class Weighting {
  readonly graph: RoadNetwork;
  readonly tariff: Tariff;
  readonly bound: BoundName;
  private readonly caution: number;
  private readonly surcharges: Surcharges | null;

  constructor(
    readonly prices: TripPrices,
    preference: Preference,
    surcharges: Surcharges = {},
  ) {
    const { traffic, excludedWays, crossedZoneEdges, toleratedEdges } = surcharges;
    this.graph = prices.graph;
    this.tariff = prices.tariff;
    this.bound = boundName(prices.tariff.pace, preference);
    this.caution = CAUTION[preference];
    const any = traffic || excludedWays?.size || crossedZoneEdges?.size || toleratedEdges;
    this.surcharges = any ? surcharges : null;
  }

  arcCost(arc: number, price: Price): number {
    const cost = this.tariff.arcCost(arc, price, this.caution);
    return this.surcharges ? cost + this.surcharge(this.surcharges, arc, price, 1) : cost;
  }

  partCost(arc: number, fromM: number, toM: number): number {
    const price = this.prices.partPrice(arc, fromM, toM);
    const share = (toM - fromM) / (this.graph.edgeLengthM[arc >> 1] || 1);
    const wholeCost = this.tariff.arcCost(arc, price, this.caution);
    const cost = share * (wholeCost - price.penalty) + price.penalty;
    return this.surcharges ? cost + this.surcharge(this.surcharges, arc, price, share) : cost;
  }

  /** Makes the turn onto an arc, without driving it. A banned turn costs infinitely much. */
  turnOnto({ state, cost }: Progress, arc: number): Progress {
    const { graph, tariff } = this;
    const from = arcOfState(graph, state);
    const move = findMove(graph, state, arc);
    const turned =
      cost + tariff.turnCost(from, arc) + zoneEntryCost(tariff.priceOf(from), tariff.priceOf(arc));
    return move < 0
      ? { state: arc, cost: turned }
      : { state: graph.moveTo[move], cost: turned + this.prices.moveCost(move) };
  }

  /** An unsigned driveway may be crossed when nothing else connects. Private land never may. */
  private getZoneCrossingCost(arc: number, price: Price): number {
    const { accessInferred, gated } = this.prices.profiles.profileOf(arc);
    const isPrivateLand = price.zones & Zone.private && (gated || !accessInferred);
    return isPrivateLand ? Infinity : LAST_RESORT.rule;
  }

  private surcharge(surcharges: Surcharges, arc: number, price: Price, share: number): number {
    const { traffic, excludedWays, crossedZoneEdges, toleratedEdges } = surcharges;
    const edge = arc >> 1;
    const lengthM = share * this.graph.edgeLengthM[edge];
    let cost = 0;
    if (price.zones && crossedZoneEdges?.has(edge)) {
      cost += this.getZoneCrossingCost(arc, price);
    }
    if (excludedWays?.has(this.graph.edgeWay[edge])) {
      cost += LAST_RESORT.unwanted + lengthM * LAST_RESORT.unwantedPerM;
    }
    if (toleratedEdges && price.exposurePerM >= LANE_EXPOSURE_PER_M && !toleratedEdges.has(edge)) {
      cost += LAST_RESORT.newLane;
    }
    if (traffic && traffic.arcCoverage[arc] > 0) {
      cost += isClosed(traffic, arc)
        ? LAST_RESORT.closedRoad
        : share * delayOn(traffic, arc, this.tariff.arcSeconds(arc, price));
    }
    return cost;
  }
}
