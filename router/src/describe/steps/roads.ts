import { ROAD_CLASSES } from '@wide-berth/core';

import { ArcFlag, type RoadGraph, WayFlag } from '../../graph/layout';
import { wayOf } from '../../graph/read';

export const MOTORWAY = ROAD_CLASSES.indexOf('motorway');
export const PRIMARY = ROAD_CLASSES.indexOf('primary');
export const SECONDARY = ROAD_CLASSES.indexOf('secondary');
const TRUNK = ROAD_CLASSES.indexOf('trunk');
const UNCLASSIFIED = ROAD_CLASSES.indexOf('unclassified');
export const SERVICE = ROAD_CLASSES.indexOf('service');

/** How minor a road looks. A driver cannot tell trunk from primary, or one kind of street from another. */
export function rankOf(graph: RoadGraph, arc: number): number {
  const roadClass = graph.wayClass[wayOf(graph, arc)];
  if (roadClass === TRUNK) return PRIMARY;
  return roadClass < SERVICE ? Math.min(roadClass, UNCLASSIFIED) : roadClass;
}

export const onLink = (graph: RoadGraph, arc: number): boolean =>
  (graph.wayFlags[wayOf(graph, arc)] & (WayFlag.link | WayFlag.roundabout)) === WayFlag.link;

export const onOneWay = (graph: RoadGraph, arc: number): boolean =>
  (graph.arcFlags[arc] & ArcFlag.oneWay) !== 0;

export const onRoundabout = (graph: RoadGraph, arc: number): boolean =>
  (graph.arcFlags[arc] & ArcFlag.roundabout) !== 0;

export const onFerry = (graph: RoadGraph, arc: number): boolean =>
  (graph.arcFlags[arc] & ArcFlag.ferry) !== 0;

/** The text id of what a step would call the road: its number, or else its name. 0 for neither. */
export const labelOf = (graph: RoadGraph, arc: number): number =>
  graph.wayRef[wayOf(graph, arc)] || graph.wayName[wayOf(graph, arc)];

/** How strongly one arc looks like the continuation of another, from 0 to 3. */
export function kinship(graph: RoadGraph, from: number, to: number): number {
  const { wayRef, wayName } = graph;
  const a = wayOf(graph, from);
  const b = wayOf(graph, to);
  const sameNumber = wayRef[a] !== 0 && wayRef[a] === wayRef[b];
  const sameName =
    wayName[a] === wayName[b] && (wayName[a] !== 0 || rankOf(graph, from) === rankOf(graph, to));
  return (sameNumber ? 2 : 0) + (sameName ? 1 : 0);
}
