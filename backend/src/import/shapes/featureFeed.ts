import { isCovered } from '../coverage';
import type { OsmNode, OsmRelation, OsmWay, Tags } from '../osm/elements';
import { NO_TAGS } from '../osm/source';
import type { FeatureIntake, OsmFeature } from '../sink';
import type { MapFlaws } from '../summary';
import { assembleMultipolygon } from './multipolygon';
import { isRing, type NodeStore, type WayPiece } from './nodeStore';

const AREA_TYPES = ['multipolygon', 'boundary'];
const RING_ROLES = ['outer', 'inner', ''];

/** Gives sinks the shapes that they want. Ways must come after all the rest. */
export class FeatureFeed {
  private readonly multipolygons: { id: number; tags: Tags; outer: number[]; inner: number[] }[] =
    [];
  /** Each way that a multipolygon needs, with its nodes once it has been read. */
  private readonly memberWays = new Map<number, number[] | null>();

  constructor(
    private readonly nodes: NodeStore,
    private readonly intake: FeatureIntake,
    private readonly flaws: MapFlaws,
  ) {}

  addNode({ id, lon, lat, tags }: OsmNode): void {
    if (!this.intake.wants(tags, 'node') || !isCovered([[lon, lat]])) return;
    const geometry: OsmFeature['geometry'] = { type: 'Point', coordinates: [lon, lat] };
    this.intake.add({ element: 'node', id, tags, geometry, closed: false });
  }

  addRelation({ id, members, tags }: OsmRelation): void {
    if (!AREA_TYPES.includes(tags.type ?? '') || !this.intake.wants(tags, 'relation')) return;
    const rings = { outer: new Set<number>(), inner: new Set<number>() };
    for (const { type, ref, role } of members) {
      if (type !== 'way' || !RING_ROLES.includes(role)) continue;
      rings[role === 'inner' ? 'inner' : 'outer'].add(ref);
      this.memberWays.set(ref, null);
    }
    this.multipolygons.push({ id, tags, outer: [...rings.outer], inner: [...rings.inner] });
  }

  addWay({ id, nodeIds, tags }: OsmWay, pieces: () => WayPiece[]): void {
    if (this.memberWays.has(id)) this.memberWays.set(id, nodeIds.slice());
    if (tags === NO_TAGS || !this.intake.wants(tags, 'way')) return;
    for (const piece of pieces()) {
      const geometry = { type: 'LineString', coordinates: piece.geometry } as const;
      this.intake.add({ element: 'way', id, tags, geometry, closed: isRing(piece.nodeIds) });
    }
  }

  finish(): void {
    const waysOf = (ids: number[]): number[][] =>
      ids.map((id) => this.memberWays.get(id)).filter((way) => way != null);
    for (const { id, tags, outer, inner } of this.multipolygons) {
      const members = { outer: waysOf(outer), inner: waysOf(inner) };
      const coordinates = assembleMultipolygon(members, this.nodes);
      const missing = outer.length + inner.length - members.outer.length - members.inner.length;
      if (missing > 0 || coordinates.length === 0) this.flaws.incompleteAreas++;
      if (!coordinates.some(([ring]) => isCovered(ring))) continue;

      const geometry = { type: 'MultiPolygon', coordinates } as const;
      this.intake.add({ element: 'relation', id, tags, geometry, closed: true });
    }
  }
}
