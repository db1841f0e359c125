import { boundsOf, centreOf, distanceM, type LonLat, rulerAt } from '@wide-berth/core';

import { Area } from '../../uk/area';
import type { Tags } from '../osm/elements';
import type { Drive, Gateway } from './drafts';

interface WayIn {
  point: LonLat;
  merit: number;
}

/** A way in that is not on a drive may be for walkers only. */
const MERIT = {
  main: { onDrive: 7, offDrive: 4 },
  entrance: { onDrive: 6, offDrive: 1 },
  gate: { onDrive: 3, offDrive: 0.5 },
};
const DRIVE_MERIT = 2;
const PRIVATE_DEMERIT = 1.5;
/** Gates are often set back, whereas a door this far inside belongs to a building. */
const FROM_EDGE_M = { onDrive: 30, offDrive: 3 };
const ON_DRIVE_M = 1;

export const isPrivate = (tags: Tags): boolean =>
  /^(private|no|emergency|delivery)$/.test(tags.motor_vehicle ?? tags.access ?? '');

export function readGatewayRole({ entrance, amenity, barrier }: Tags): Gateway['role'] | null {
  if (entrance === 'main') return 'main';
  if (entrance !== undefined)
    return entrance === 'yes' || entrance === 'entrance' ? 'entrance' : null;
  if (amenity === 'parking_entrance') return 'entrance';
  return barrier !== undefined && /^((lift_|swing_)?gate|entrance)$/.test(barrier) ? 'gate' : null;
}

function metresFromLine(point: LonLat, line: LonLat[]): number {
  const ruler = rulerAt(point[1]);
  return ruler.distance(point, ruler.pointOnLine(line, point).point);
}

function crossingPoint(area: Area, inside: LonLat, outside: LonLat): LonLat {
  if (distanceM(inside, outside) < 1) return inside;
  const middle = centreOf(boundsOf([inside, outside]));
  return area.holds(middle)
    ? crossingPoint(area, middle, outside)
    : crossingPoint(area, inside, middle);
}

function crossingsOf({ line, isPrivate }: Drive, area: Area): WayIn[] {
  const inside = line.map((point) => area.holds(point));
  return line.flatMap((point, i) => {
    if (i === 0 || inside[i] === inside[i - 1]) return [];
    const [within, without] = inside[i] ? [point, line[i - 1]] : [line[i - 1], point];
    const merit = DRIVE_MERIT - (isPrivate ? PRIVATE_DEMERIT : 0);
    return { point: crossingPoint(area, within, without), merit };
  });
}

/** Where to drive into a site: its mapped entrance, or else where a drive crosses its edge. */
export function findEntrance(
  outline: LonLat[],
  gateways: Gateway[],
  drives: Drive[],
): LonLat | null {
  const waysIn = gateways.flatMap(({ point, role, isPrivate }): WayIn[] => {
    const fromEdgeM = metresFromLine(point, outline);
    if (fromEdgeM > FROM_EDGE_M.onDrive) return [];
    const onDrive = drives.some(({ line }) => metresFromLine(point, line) < ON_DRIVE_M);
    const setting = onDrive ? 'onDrive' : 'offDrive';
    const merit = MERIT[role][setting] - (isPrivate ? PRIVATE_DEMERIT : 0);
    return fromEdgeM <= FROM_EDGE_M[setting] ? [{ point, merit }] : [];
  });
  if (drives.length > 0) {
    const area = new Area([outline]);
    waysIn.push(...drives.flatMap((drive) => crossingsOf(drive, area)));
  }
  return waysIn.sort((a, b) => b.merit - a.merit)[0]?.point ?? null;
}
