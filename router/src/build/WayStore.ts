import {
  isLink,
  limitsOf,
  MPS_PER_MPH,
  offsetsAlong,
  ROAD_CLASSES,
  roadClassOf,
  type RoadFacts,
} from '@wide-berth/core';

import { Column, groupBy, type NumberArray, sharedArray, sharedCopy } from '../graph/arrays';
import type { GraphWay, NodeMark } from '../graph/input';
import { COORDINATE_SCALE, Mark, type RoadGraph, WayFlag } from '../graph/layout';
import type { TextTable } from './TextTable';

/** The ways in their final order, before they are cut into edges. */
export interface SortedWays {
  arrays: Omit<
    Pick<RoadGraph, Extract<keyof RoadGraph, `${'point' | 'way'}${string}`>>,
    'wayFirstEdge'
  >;
  firstPoint: Uint32Array;
  lastPoint: Uint32Array;
  /** A ferry's speed, or a mapped practical one. Infinite if there is neither. */
  topSpeedMps: Float32Array;
  /** Text ids of junction numbers, by node id. */
  junctionRefs: ReadonlyMap<number, number>;
}

const USUAL_FERRY_MPS = 5.5;
const GRID_BITS = 10;

const flagsOf = (road: RoadFacts): number =>
  (isLink(road) ? WayFlag.link : 0) |
  (road.roundabout ? WayFlag.roundabout : 0) |
  (road.oneWay === 'forward' ? WayFlag.forwardOnly : 0) |
  (road.oneWay === 'backward' ? WayFlag.backwardOnly : 0) |
  (road.access ? WayFlag.accessOnly : 0) |
  (limitsOf(road).length > 0 ? WayFlag.hasLimits : 0);

const bitsOf = (mark: NodeMark): number =>
  (mark.miniRoundabout ? Mark.miniRoundabout : 0) |
  (mark.signals ? Mark.signals : 0) |
  (mark.passingPlace ? Mark.passingPlace : 0) |
  (mark.turningCircle ? Mark.turningCircle : 0) |
  (mark.junctionRef ? Mark.numbered : 0) |
  (mark.barrier === 'closed' ? Mark.closedBarrier : 0) |
  (mark.barrier === 'private' ? Mark.privateBarrier : 0);

function topSpeedMps({ road, geometry, ferryDurationS, practicalSpeedMph }: GraphWay): number {
  if (roadClassOf(road) !== 'ferry') return (practicalSpeedMph || Infinity) * MPS_PER_MPH;
  const lengthM = offsetsAlong(geometry)[geometry.length - 1];
  return ferryDurationS && lengthM ? lengthM / ferryDurationS : USUAL_FERRY_MPS;
}

/** Holds the ways as they stream in, with no object for any of them. */
export class WayStore {
  private readonly coordinates = new Column(Int32Array);
  private readonly nodeId = new Column(Float64Array);
  private readonly marks = new Column(Uint8Array);
  private readonly firstPoint = new Column(Uint32Array);
  private readonly lastPoint = new Column(Uint32Array);
  private readonly osmId = new Column(Float64Array);
  private readonly roadClass = new Column(Uint8Array);
  private readonly flags = new Column(Uint8Array);
  private readonly name = new Column(Uint32Array);
  private readonly ref = new Column(Uint32Array);
  private readonly facts = new Column(Uint32Array);
  private readonly signs = new Column(Uint32Array);
  private readonly topSpeed = new Column(Float32Array);
  private readonly junctionRefs = new Map<number, number>();

  constructor(private readonly texts: TextTable) {}

  get count(): number {
    return this.osmId.length;
  }

  add(way: GraphWay): void {
    const { road, nodeIds } = way;
    if (nodeIds.every((id) => id === nodeIds[0])) return;
    this.firstPoint.push(this.nodeId.length);
    this.addPoints(way);
    this.lastPoint.push(this.nodeId.length - 1);

    const { osmWayId, name, ...facts } = road;
    this.osmId.push(Number(osmWayId));
    this.roadClass.push(ROAD_CLASSES.indexOf(roadClassOf(road)));
    this.flags.push(flagsOf(road));
    this.name.push(name === null ? 0 : this.texts.add(name));
    this.ref.push(road.ref ? this.texts.add(road.ref) : 0);
    this.facts.push(this.texts.add(facts));
    this.signs.push(way.signs ? this.texts.add(way.signs) : 0);
    this.topSpeed.push(topSpeedMps(way));
  }

  /** Puts ways that are near on the ground near in memory, which a search depends on for speed. */
  sort(): SortedWays {
    const order = this.spatialOrder();
    const sorted = <T extends NumberArray>({ values }: Column<T>, into: T): T => {
      for (let way = 0; way < order.length; way++) into[way] = values[order[way]];
      return into;
    };
    const { count } = this;
    const wayOsmId = sorted(this.osmId, sharedArray(Float64Array, count));
    // Extracts list their ways by id, which makes this sort a single pass.
    const asAdded = new Array<number>(count).fill(0);
    order.forEach((added, way) => (asAdded[added] = way));
    return {
      arrays: {
        pointCoordinates: sharedCopy(Int32Array, this.coordinates.view()),
        pointNodeId: sharedCopy(Float64Array, this.nodeId.view()),
        pointMarks: sharedCopy(Uint8Array, this.marks.view()),
        wayOsmId,
        waysById: sharedCopy(
          Uint32Array,
          asAdded.sort((a, b) => wayOsmId[a] - wayOsmId[b]),
        ),
        wayClass: sorted(this.roadClass, sharedArray(Uint8Array, count)),
        wayFlags: sorted(this.flags, sharedArray(Uint8Array, count)),
        wayName: sorted(this.name, sharedArray(Uint32Array, count)),
        wayRef: sorted(this.ref, sharedArray(Uint32Array, count)),
        wayFacts: sorted(this.facts, sharedArray(Uint32Array, count)),
        waySigns: sorted(this.signs, sharedArray(Uint32Array, count)),
      },
      firstPoint: sorted(this.firstPoint, new Uint32Array(count)),
      lastPoint: sorted(this.lastPoint, new Uint32Array(count)),
      topSpeedMps: sorted(this.topSpeed, new Float32Array(count)),
      junctionRefs: this.junctionRefs,
    };
  }

  private addPoints({ nodeIds, geometry, marks = [] }: GraphWay): void {
    const points = nodeIds.map((id, index) => {
      // A repeated node would make a loop of no length, and so a free U-turn.
      if (index === 0 || id !== nodeIds[index - 1]) {
        this.nodeId.push(id);
        this.marks.push(0);
        this.coordinates.push(Math.round(geometry[index][0] * COORDINATE_SCALE));
        this.coordinates.push(Math.round(geometry[index][1] * COORDINATE_SCALE));
      }
      return this.nodeId.length - 1;
    });
    for (const mark of marks) {
      this.marks.values[points[mark.index]] |= bitsOf(mark);
      if (mark.junctionRef) {
        this.junctionRefs.set(nodeIds[mark.index], this.texts.add(mark.junctionRef));
      }
    }
  }

  /** By the Z-order of the grid cell in which each way starts. */
  private spatialOrder(): Uint32Array {
    const { count } = this;
    const bits = Math.min(GRID_BITS, Math.ceil(Math.log2(count + 1) / 2));
    const cells = new Uint32Array(count);
    for (const axis of [0, 1]) {
      const values = Int32Array.from(
        this.firstPoint.view(),
        (point) => this.coordinates.values[2 * point + axis],
      );
      const least = values.reduce((a, b) => Math.min(a, b));
      const span = values.reduce((a, b) => Math.max(a, b)) - least + 1;
      values.forEach((value, way) => {
        const cell = Math.floor(((value - least) / span) * (1 << bits));
        for (let bit = 0; bit < bits; bit++) cells[way] |= ((cell >> bit) & 1) << (2 * bit + axis);
      });
    }
    return groupBy(count, 1 << (2 * bits), (way) => cells[way]).members;
  }
}
