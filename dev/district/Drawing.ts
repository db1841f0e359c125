import type { OsmNode, OsmRelation, OsmWay, Tags } from '@wide-berth/backend';

import { seededRandom } from '../support/seededRandom';
import { blob, curve, onMap, type Spot } from './shapes';

/** Collects map elements. Lines that pass through the same spot share a node there. */
export class Drawing {
  readonly random = seededRandom('district');
  readonly ways: OsmWay[] = [];
  readonly relations: OsmRelation[] = [];
  private readonly nodesBySpot = new Map<string, OsmNode>();

  get nodes(): OsmNode[] {
    return [...this.nodesBySpot.values()];
  }

  node(spot: Spot, tags: Tags = {}): number {
    const key = spot.map((metres) => Math.round(metres * 10)).join();
    const node = this.nodesBySpot.get(key) ?? {
      id: this.nodesBySpot.size + 1,
      ...onMap(spot),
      tags,
    };
    this.nodesBySpot.set(key, { ...node, tags: { ...node.tags, ...tags } });
    return node.id;
  }

  way(tags: Tags, spots: Spot[]): number {
    return this.ways.push({
      id: this.ways.length + 1,
      nodeIds: spots.map((spot) => this.node(spot)),
      tags,
    });
  }

  /** Draws a curved way and gives its line. */
  curved(tags: Tags, spots: Spot[], windM = 0): Spot[] {
    const line = curve(spots, this.random, windM);
    this.way(tags, line);
    return line;
  }

  patch(tags: Tags, centre: Spot, radiusM: number): void {
    this.way(tags, blob(centre, radiusM, this.random));
  }
}
