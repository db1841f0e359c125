import {
  inForceDuring,
  isLarge,
  type Run,
  type TripWindow,
  type Vehicle,
  type WeeklyInterval,
} from '@wide-berth/core';

import type { RoadGraph, RoadNetwork } from '../graph/layout';
import { directionOf, isOpen, parseText, roadOf, wayOf } from '../graph/read';
import { findMove, type SequenceRule } from '../graph/turns';
import type { VehicleView } from '../plan/path';
import { paceOf } from './bounds';
import { LAST_RESORT } from './lastResorts';
import { floorPrice, type Price, priceRoad, type Terms, Zone } from './price';
import { hasPointFacts, profileOf, type RoadProfile } from './profile';
import type { ProfileTable } from './ProfileTable';
import { Tariff } from './Tariff';
import { restrictionBinds } from './turnCosts';

/** Part of an arc, measured as it is driven, as a run along its way. */
export function runOn(graph: RoadGraph, arc: number, fromM: number, toM: number): Run {
  const intoM = arc & 1 ? graph.edgeLengthM[arc >> 1] - fromM : fromM;
  return {
    direction: directionOf(arc),
    entryOffsetM: graph.edgeOffsetM[arc >> 1] + intoM,
    lengthM: toM - fromM,
  };
}

const barsThroughTraffic = (price: Price): boolean =>
  price.breaks || (price.zones & Zone.signed) !== 0;

/** The prices and turn rules for one vehicle at one time. */
export class TripPrices implements VehicleView {
  readonly vehicle: Vehicle;
  readonly window: TripWindow;
  readonly tariff: Tariff;
  /** Whether any road priced so far bars the vehicle. */
  metBarredRoad = false;
  private readonly metHours: WeeklyInterval[][] = [];
  private readonly ruleCosts = new Map<number, number>([[0, 0]]);

  constructor(
    readonly graph: RoadNetwork,
    readonly profiles: ProfileTable,
    private readonly terms: Terms,
  ) {
    ({ vehicle: this.vehicle, window: this.window } = terms);
    const uturnPenalty = isLarge(terms.vehicle) ? LAST_RESORT.uturn : 0;
    this.tariff = new Tariff(graph, paceOf(terms.vehicle), uturnPenalty, (arc) => {
      const floor = profiles.floorOf(arc, this.tariff.pace);
      // `priceRoad` would return `floor` too, but only after its profile had been loaded.
      const isFloorExact = !floor.dependsOnVehicle && terms.avoid.length === 0;
      return isFloorExact ? floor : this.quote(profiles.profileOf(arc), arc, floor);
    });
  }

  with(changes: Partial<Terms>): TripPrices {
    return new TripPrices(this.graph, this.profiles, { ...this.terms, ...changes });
  }

  /** Leaves out whatever stands on the rest of the arc. */
  partPrice(arc: number, fromM: number, toM: number): Price {
    const { graph } = this;
    const whole = fromM === 0 && toM === graph.edgeLengthM[arc >> 1];
    if (whole || !hasPointFacts(this.profiles.profileOf(arc))) return this.tariff.priceOf(arc);
    const road = roadOf(graph, wayOf(graph, arc));
    const run = runOn(graph, arc, fromM, toM);
    const part = profileOf(road, run, this.profiles.profileOf(arc));
    return this.quote(part, arc, floorPrice(part, directionOf(arc), this.tariff.pace));
  }

  /** What a move of the turn automaton adds. Infinite if it completes a banned sequence. */
  moveCost(move: number): number {
    const text = this.graph.moveRules[move];
    let cost = this.ruleCosts.get(text);
    if (cost === undefined) {
      cost = Math.max(...parseText<SequenceRule[]>(this.graph, text).map(this.ruleCost, this));
      this.ruleCosts.set(text, cost);
    }
    return cost;
  }

  isBarred(arc: number): boolean {
    return barsThroughTraffic(this.tariff.priceOf(arc));
  }

  mayTurn(fromArc: number, toArc: number): boolean {
    const move = findMove(this.graph, fromArc, toArc);
    return isOpen(this.graph, toArc) && (move < 0 || this.moveCost(move) < Infinity);
  }

  /** Whether a timed sign that has been met, and ignored, would bind in this other window. */
  tightensDuring(window: TripWindow): boolean {
    return this.metHours.some(
      (hours) => inForceDuring(hours, window) && !inForceDuring(hours, this.window),
    );
  }

  private ruleCost(rule: SequenceRule): number {
    if (rule === 'uturn') return this.tariff.uturnPenalty;
    this.noteHours(rule);
    return restrictionBinds(rule, this.terms) ? Infinity : 0;
  }

  private quote(profile: RoadProfile, arc: number, floor: Price): Price {
    const price = priceRoad(profile, directionOf(arc), this.terms, floor);
    this.metBarredRoad ||= barsThroughTraffic(price);
    profile.limits?.forEach(this.noteHours, this);
    profile.bans?.forEach(this.noteHours, this);
    return price;
  }

  private noteHours({ hours }: { hours?: WeeklyInterval[] }): void {
    if (hours) this.metHours.push(hours);
  }
}
