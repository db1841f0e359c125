import { type Bbox, boundsOf, isFerry, type Nation, type SpeedCamera } from '@wide-berth/core';
import type { GraphCamera, GraphWay, TurnRestriction } from '@wide-berth/router';

import { isInUk, nationAt } from '../../uk';
import type { OsmNode, OsmRelation, OsmWay } from '../osm/elements';
import type { Underpasses } from '../overhead/underpasses';
import type { NodeStore, WayPiece } from '../shapes/nodeStore';
import type { MapFlaws } from '../summary';
import {
  type Enforcement,
  isRoadNode,
  isTurnRestriction,
  joinCameras,
  readCamera,
  readEnforcement,
  readTurnRestriction,
  readWay,
} from '../tags';

export interface RoadSink {
  addWay(way: GraphWay): void;
  addRestriction(restriction: TurnRestriction): void;
  addCamera(camera: GraphCamera): void;
}

/** The only roads kept from outside the UK are those along the Irish border. */
const BEYOND_THE_BORDER: Nation = 'northern_ireland';

/** Members are paired with each other, so thousands would cost millions. Real ones have a few. */
const MAX_PAIRED_MEMBERS = 100;

/** Turns elements into roads, turn restrictions and cameras. Ways must come after all the rest. */
export class RoadReader {
  /** The bounds of the roads in the UK, or null if there are none. */
  bbox: Bbox | null = null;
  private readonly cameras: SpeedCamera[] = [];
  private readonly enforcements: Enforcement[] = [];
  private readonly averageSpeedWayIds = new Set<number>();
  private readonly waiting: (() => void)[] = [];

  constructor(
    private readonly nodes: NodeStore,
    private readonly underpasses: Underpasses,
    private readonly sink: RoadSink,
    private readonly flaws: MapFlaws,
  ) {}

  addNode(node: OsmNode): void {
    if (!isRoadNode(node.tags)) return;
    this.nodes.addTags(node);
    const camera = readCamera(node);
    if (camera) this.cameras.push(camera);
  }

  addRelation(relation: OsmRelation, fetchedAt: string): void {
    if (relation.members.filter(({ role }) => role !== 'section').length > MAX_PAIRED_MEMBERS) {
      if (isTurnRestriction(relation.tags)) this.flaws.unusableRestrictions++;
      return;
    }
    const restrictions = readTurnRestriction(relation, fetchedAt);
    if (!restrictions) this.flaws.unusableRestrictions++;
    for (const restriction of restrictions ?? []) this.sink.addRestriction(restriction);

    const enforcement = readEnforcement(relation);
    if (!enforcement) return;
    this.enforcements.push(enforcement);
    for (const id of enforcement.zoneWayIds) this.averageSpeedWayIds.add(id);
  }

  addRoad(way: OsmWay, piece: WayPiece, fetchedAt: string): void {
    if (this.underpasses.mustWait(way.tags))
      this.waiting.push(() => this.read(way, piece, fetchedAt));
    else this.read(way, piece, fetchedAt);
  }

  finish(): void {
    for (const read of this.waiting) read();
    const cameras = joinCameras(this.cameras, this.enforcements, (id) => this.nodes.positionOf(id));
    for (const camera of cameras) this.sink.addCamera(camera);
  }

  private read({ id, tags }: OsmWay, piece: WayPiece, fetchedAt: string): void {
    const { nodeIds, geometry } = piece;
    const ukPoint = geometry.find(isInUk);
    const nation = (ukPoint && nationAt(ukPoint)) ?? BEYOND_THE_BORDER;
    const nodeTags = nodeIds.map((nodeId) => this.nodes.tagsOf(nodeId));
    const context = { nation, fetchedAt, averageSpeedZone: this.averageSpeedWayIds.has(id) };
    const way = readWay({ id, tags, nodeIds, geometry, nodeTags }, context);
    if (!way) return;

    const { road } = way;
    this.underpasses.mark(road, tags, piece);
    this.sink.addWay(way);

    if (road.limits?.some(({ doubt }) => doubt === 'unreadable')) this.flaws.unreadableLimits++;
    if (road.features?.some(({ kind }) => kind === 'unmeasured_bridge'))
      this.flaws.unmeasuredBridges++;
    if (ukPoint && !isFerry(road)) this.widenBounds(boundsOf(geometry));
  }

  private widenBounds(box: Bbox): void {
    const bbox = (this.bbox ??= box);
    for (const low of [0, 1]) {
      bbox[low] = Math.min(bbox[low], box[low]);
      bbox[low + 2] = Math.max(bbox[low + 2], box[low + 2]);
    }
  }
}
