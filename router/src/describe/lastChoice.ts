import { ROAD_CLASSES } from '@wide-berth/core';

import { ArcFlag, WayFlag } from '../graph/layout';
import { reverseOf, wayOf } from '../graph/read';
import type { VehicleView } from '../plan/path';
import type { Drive } from './drive';

const SERVICE = ROAD_CLASSES.indexOf('service');

/** A cul-de-sac, a yard or a road that bars the vehicle is no way out. */
function offersAnotherRoad({ graph, arcs }: Drive, at: number, view: VehicleView): boolean {
  const from = arcs[at - 1];
  const junction = graph.arcHead[from];
  for (let i = graph.junctionFirstArm[junction]; i < graph.junctionFirstArm[junction + 1]; i++) {
    const arm = graph.armArc[i];
    if (arm === arcs[at] || arm === reverseOf(from) || graph.arcFlags[arm] & ArcFlag.inward)
      continue;
    const way = wayOf(graph, arm);
    if (graph.wayClass[way] >= SERVICE || graph.wayFlags[way] & WayFlag.accessOnly) continue;
    if (view.mayTurn(from, arm) && !view.isBarred(arm)) return true;
  }
  return false;
}

/**
 * Gives the last position, up to a given one, where the driver can still choose another road, or
 * else the start. Ask in driving order.
 */
export function lastChoiceFinder(drive: Drive, view: VehicleView): (at: number) => number {
  let choice = 0;
  let checked = 0;
  return (at) => {
    let back = at;
    while (back > checked && !offersAnotherRoad(drive, back, view)) back--;
    if (back > checked) choice = back;
    checked = at;
    return choice;
  };
}
