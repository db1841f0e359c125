import type { LonLat } from '@wide-berth/core';

import type { OsmNode, Tags } from '../osm/elements';
import { IdTable } from './idTable';

/** OpenStreetMap's own precision, which fits a 32-bit integer. */
const UNITS_PER_DEGREE = 1e7;

/** An unbroken run of a way's nodes. */
export interface WayPiece {
  nodeIds: number[];
  geometry: LonLat[];
}

/** Every node's position, and the tags of those that were asked for. The first copy of each wins. */
export class NodeStore {
  private readonly positions = new IdTable(2);
  private readonly tagged = new IdTable(1);
  // Millions of gates and crossings share a few thousand sets of tags.
  private readonly tagSets: Tags[] = [];
  private readonly tagSetNumbers = new Map<string, number>();

  addPosition({ id, lon, lat }: OsmNode): void {
    if (!this.positions.add(id)) return;
    this.positions.set(0, Math.round(lon * UNITS_PER_DEGREE));
    this.positions.set(1, Math.round(lat * UNITS_PER_DEGREE));
  }

  addTags({ id, tags }: OsmNode): void {
    if (!this.tagged.add(id)) return;
    const text = JSON.stringify(tags);
    let number = this.tagSetNumbers.get(text);
    if (number === undefined) this.tagSetNumbers.set(text, (number = this.tagSets.push(tags) - 1));
    this.tagged.set(0, number);
  }

  positionOf(id: number): LonLat | undefined {
    if (!this.positions.seek(id)) return undefined;
    return [this.positions.get(0) / UNITS_PER_DEGREE, this.positions.get(1) / UNITS_PER_DEGREE];
  }

  tagsOf(id: number): Tags | undefined {
    return this.tagged.seek(id) ? this.tagSets[this.tagged.get(0)] : undefined;
  }

  /** Breaks a way at each node that the map lacks, since joining across one would invent a road. */
  piecesOf(nodeIds: readonly number[]): { pieces: WayPiece[]; whole: boolean } {
    const runs: WayPiece[] = [{ nodeIds: [], geometry: [] }];
    let run = runs[0];
    for (let i = 0; i < nodeIds.length; i++) {
      if (i > 0 && nodeIds[i] === nodeIds[i - 1]) continue;
      const position = this.positionOf(nodeIds[i]);
      if (position) {
        run.nodeIds.push(nodeIds[i]);
        run.geometry.push(position);
      } else {
        runs.push((run = { nodeIds: [], geometry: [] }));
      }
    }
    return { pieces: runs.filter(({ geometry }) => geometry.length > 1), whole: runs.length === 1 };
  }
}

export const isRing = (nodeIds: readonly number[]): boolean =>
  nodeIds.length > 3 && nodeIds[0] === nodeIds[nodeIds.length - 1];
