import { distanceM, type LonLat } from '@wide-berth/core';

import type { RoadGraph } from '../graph/layout';
import { headPointOf, positionOf } from '../graph/read';
import type { Course } from './path';

interface Placed {
  position: LonLat;
}

const headOf = (graph: RoadGraph, arc: number): LonLat =>
  positionOf(graph, headPointOf(graph, arc));

/** Half-way between an edge's ends. */
export function middleOf(graph: RoadGraph, arc: number): LonLat {
  const [from, to] = [headOf(graph, arc ^ 1), headOf(graph, arc)];
  return [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];
}

const indexOfLeast = (values: number[]): number =>
  values.reduce((least, value, index) => (value < values[least] ? index : least), 0);

/** By where the direct route comes nearest to each. Right for roads on it or beside it. */
function alongRoute<Stop extends Placed>(line: LonLat[], stops: readonly Stop[]): Stop[] {
  return stops
    .map((stop) => ({
      stop,
      at: indexOfLeast(line.map((point) => distanceM(point, stop.position))),
    }))
    .sort((a, b) => a.at - b.at)
    .map(({ stop }) => stop);
}

/** Each goes where it lengthens the crow's flight least. Right for a quite different way round. */
function asTheCrowFlies<Stop extends Placed>(line: LonLat[], stops: readonly Stop[]): Stop[] {
  const flight = [line[0], line[line.length - 1]];
  const detoursM = ({ position }: Stop): number[] =>
    flight.slice(1).map((to, leg) => {
      const from = flight[leg];
      return distanceM(from, position) + distanceM(position, to) - distanceM(from, to);
    });
  const ordered: Stop[] = [];
  for (const stop of stops.toSorted((a, b) => detoursM(b)[0] - detoursM(a)[0])) {
    const leg = indexOfLeast(detoursM(stop));
    ordered.splice(leg, 0, stop);
    flight.splice(leg + 1, 0, stop.position);
  }
  return ordered;
}

/** The one or two orders in which some stops may be said to lie on the way. */
export function likelyOrders<Stop extends Placed>(
  graph: RoadGraph,
  direct: Course,
  stops: readonly Stop[],
): Stop[][] {
  if (stops.length < 2) return [[...stops]];
  const { arcs } = direct;
  const line = [
    headOf(graph, arcs[0] ^ 1),
    ...arcs.map((arc) => middleOf(graph, arc)),
    headOf(graph, arcs[arcs.length - 1]),
  ];
  const flown = asTheCrowFlies(line, stops);
  const driven = alongRoute(line, flown);
  return driven.every((stop, index) => stop === flown[index]) ? [driven] : [driven, flown];
}
