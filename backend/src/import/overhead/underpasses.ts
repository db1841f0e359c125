import { boundsOf, isFerry, roadClassOf, type RoadFacts } from '@wide-berth/core';

import type { OsmWay, Tags } from '../osm/elements';
import type { NodeStore, WayPiece } from '../shapes/nodeStore';
import { hasMappedHeight, isUnderBuilding, levelOf, structureOf } from './levels';
import { type LevelledWay, type Underpass, WayIndex } from './wayIndex';

/** The tracks or carriageways of one bridge, and a height mapped for it, lie within this. */
const SAME_BRIDGE_M = 40;

/** Keeps the first of each bridge's tracks or carriageways. */
function merged(crossings: Underpass[]): Underpass[] {
  const lastOffsetM = new Map<string, number>();
  return crossings
    .sort((a, b) => a.at.offsetM - b.at.offsetM)
    .filter(({ under, at }) => {
      const gapM = at.offsetM - (lastOffsetM.get(under) ?? -Infinity);
      lastOffsetM.set(under, at.offsetM);
      return gapM > SAME_BRIDGE_M;
    });
}

const isMeasuredAt = ({ limits = [] }: RoadFacts, offsetM?: number): boolean =>
  limits.some(
    ({ dimension, at }) =>
      dimension === 'height' &&
      (!at || offsetM === undefined || Math.abs(at.offsetM - offsetM) <= SAME_BRIDGE_M),
  );

/** Bridges over motorways and trunk roads are built to the standard height, or else well signed. */
const needsChecking = (road: RoadFacts, tags: Tags): boolean =>
  !isFerry(road) && !['motorway', 'trunk'].includes(roadClassOf(road)) && !hasMappedHeight(tags);

/**
 * Finds where roads pass under something with no mapped height. Mappers either raise what is above
 * or sink the road, so a survey notes both kinds of way before the roads are read.
 */
export class Underpasses {
  private readonly raised = new WayIndex();
  private readonly sunkenRoads = new WayIndex();
  private readonly overSunkenRoads = new WayIndex();

  survey({ nodeIds, tags }: OsmWay, nodes: NodeStore): void {
    const level = levelOf(tags);
    const structure = level !== 0 && structureOf(tags);
    if (!structure || (level < 0 && structure !== 'road')) return;
    for (const piece of nodes.piecesOf(nodeIds).pieces) {
      (level > 0 ? this.raised : this.sunkenRoads).add({ ...piece, structure, level });
    }
  }

  /** After the survey, shows it a way that may lie over a sunken road. */
  consider(tags: Tags, pieces: () => WayPiece[]): void {
    const structure = structureOf(tags);
    const level = structure ? levelOf(tags) : 0;
    if (!structure || level > 0) return;
    for (const piece of pieces()) {
      if (!this.sunkenRoads.reaches(boundsOf(piece.geometry))) continue;
      const way: LevelledWay = { ...piece, structure, level };
      this.overSunkenRoads.add(way);
    }
  }

  /** A sunken road can be marked only once every way has been considered. */
  mustWait(tags: Tags): boolean {
    return levelOf(tags) < 0;
  }

  mark(road: RoadFacts, tags: Tags, piece: WayPiece): void {
    if (!needsChecking(road, tags)) return;
    const level = levelOf(tags);
    const crossings = this.raised.above(piece, level);
    if (level < 0) crossings.push(...this.overSunkenRoads.above(piece, level));

    for (const bridge of merged(crossings)) {
      if (isMeasuredAt(road, bridge.at.offsetM)) continue;
      (road.features ??= []).push({ kind: 'unmeasured_bridge', ...bridge });
    }
    if (crossings.length === 0 && isUnderBuilding(tags) && !isMeasuredAt(road)) {
      (road.features ??= []).push({ kind: 'unmeasured_bridge', under: 'building' });
    }
  }
}
