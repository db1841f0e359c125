import { type LonLat, rulerAt } from '@wide-berth/core';

import type { OsmNode, OsmRelation, OsmWay, Tags } from '../../src/import/osm/elements';

/** Open country in Rutland. */
const DEFAULT_CORNER: LonLat = [-0.7, 52.65];
const DEFAULT_CELL_M = 20;
/** Above 32 bits, as real ids are, so that every test also checks that they survive. */
const FIRST_WAY_ID = 5_000_000_000;
const FIRST_NODE_ID = 12_000_000_000;

export interface Legend {
  /** Each way is named by its nodes in order: `ABC`. */
  ways: Record<string, Tags>;
  nodes?: Record<string, Tags>;
  /** Members by role, such as `{ tags, from: 'AB', via: 'B', to: 'BD' }`. One letter is a node. */
  relations?: ({ tags: Tags } & Record<string, Tags | string | string[]>)[];
  /** Metres to a character, both across and down. */
  cellM?: number;
  /** Where the top left of the drawing lies. */
  corner?: LonLat;
}

/** OSM elements from a drawing in which each letter or digit is a node and the rest is decoration. */
export class Drawing {
  private readonly points = new Map<string, LonLat>();
  private readonly wayNames: string[];

  constructor(
    picture: string,
    private readonly legend: Legend,
  ) {
    const { cellM = DEFAULT_CELL_M, corner = DEFAULT_CORNER } = legend;
    picture.split('\n').forEach((row, y) => {
      for (const { 0: name, index: x } of row.matchAll(/[A-Za-z0-9]/g)) {
        if (this.points.has(name)) throw new Error(`The sketch has two nodes called ${name}.`);
        this.points.set(name, rulerAt(corner[1]).offset(corner, x * cellM, -y * cellM));
      }
    });
    this.wayNames = Object.keys(legend.ways);
  }

  point(name: string): LonLat {
    const point = this.points.get(name);
    if (!point) throw new Error(`The sketch has no node called ${name}.`);
    return point;
  }

  nodeId(name: string): number {
    this.point(name);
    return FIRST_NODE_ID + name.charCodeAt(0);
  }

  wayId(name: string): string {
    if (!this.wayNames.includes(name)) throw new Error(`The sketch has no way called ${name}.`);
    return String(FIRST_WAY_ID + this.wayNames.indexOf(name));
  }

  wayName(osmWayId: string): string {
    return this.wayNames[Number(osmWayId) - FIRST_WAY_ID];
  }

  elements(): { nodes: OsmNode[]; ways: OsmWay[]; relations: OsmRelation[] } {
    const { ways, nodes = {}, relations = [] } = this.legend;
    const member = (role: string, name: string): OsmRelation['members'][number] =>
      name.length === 1
        ? { role, type: 'node', ref: this.nodeId(name) }
        : { role, type: 'way', ref: Number(this.wayId(name)) };
    return {
      nodes: [...this.points]
        .map(([name, [lon, lat]]) => ({ id: this.nodeId(name), lon, lat, tags: nodes[name] ?? {} }))
        .sort((a, b) => a.id - b.id),
      ways: Object.entries(ways).map(([name, tags]) => ({
        id: Number(this.wayId(name)),
        nodeIds: [...name].map((letter) => this.nodeId(letter)),
        tags,
      })),
      relations: relations.map(({ tags, ...roles }, i) => ({
        id: i + 1,
        tags,
        members: Object.entries(roles).flatMap(([role, names]) =>
          [names as string | string[]].flat().map((name) => member(role, name)),
        ),
      })),
    };
  }
}
