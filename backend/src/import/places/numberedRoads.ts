import { cellKey, cellsCovering, type LonLat } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { readName } from '../tags';
import { groupBy } from './clusters';
import type { Draft } from './drafts';
import type { Settlements } from './settlements';
import { midpointOf } from './shapes';
import { boxAt } from './spatialIndex';
import { centralPart } from './streets';

const IMPORTANCE: Record<string, number> = { M: 66, A: 60, B: 52 };
const JUNCTION_IMPORTANCE = 40;
/** About 24 km across, for where no town is mapped. */
const STRETCH_ZOOM = 10;

/** Exact, since the map stores ten-millionths of a degree and the UK spans less than 12°. */
const positionKey = ([lon, lat]: LonLat): number =>
  Math.round((lat - 55) * 1e7) * 12e7 + Math.round(lon * 1e7);

export const isNumberedJunction = (tags: Tags): boolean =>
  tags.highway === 'motorway_junction' && tags.ref !== undefined;

/** Gives a numbered road one entry for each town that it passes, and one for each junction. */
export class NumberedRoads {
  private readonly pointsByNumber = new Map<string, { point: LonLat }[]>();
  private readonly exitsByPosition = new Map<number, Tags>();
  private readonly junctions = new Map<string, Draft>();

  addJunctionNode(point: LonLat, tags: Tags): void {
    this.exitsByPosition.set(positionKey(point), tags);
  }

  addWay(number: string, line: LonLat[]): void {
    const points = this.pointsByNumber.get(number) ?? [];
    this.pointsByNumber.set(number, points);
    points.push({ point: midpointOf(line) });
    for (const point of line) {
      const exit = this.exitsByPosition.get(positionKey(point));
      if (!exit) continue;
      const label = `${number} junction ${exit.ref}`;
      const names = [label, `${number} J${exit.ref}`, readName(exit) ?? ''].filter(Boolean);
      this.junctions.set(label, {
        label,
        names,
        kind: 'road',
        importance: JUNCTION_IMPORTANCE,
        point,
      });
    }
  }

  *drafts(settlements: Settlements): Generator<Draft> {
    const stretchOf = ({ point }: { point: LonLat }): string =>
      settlements.localityAt(point).claimants.find(({ rank }) => rank === 'town')?.name ??
      cellKey(cellsCovering(boxAt(point), STRETCH_ZOOM)[0]);
    for (const [label, points] of this.pointsByNumber) {
      for (const stretch of groupBy(points, stretchOf)) {
        const { point } = centralPart(stretch);
        yield { label, names: [label], kind: 'road', importance: IMPORTANCE[label[0]], point };
      }
    }
    yield* this.junctions.values();
  }
}
