import type { Bbox } from '@wide-berth/core';

import { isCovered, isWithinReach } from './coverage';
import { ImportError } from './importError';
import { NO_TAGS, type OsmSource, type OsmVisitor } from './osm/source';
import { Underpasses } from './overhead/underpasses';
import type { OnProgress, Stage } from './progress';
import { RoadReader, type RoadSink } from './roads/roadReader';
import { FeatureFeed } from './shapes/featureFeed';
import { IdTable } from './shapes/idTable';
import { NodeStore, type WayPiece } from './shapes/nodeStore';
import type { FeatureIntake } from './sink';
import type { MapFlaws } from './summary';
import { isRoad } from './tags';

export interface MapOutputs {
  roadSink: RoadSink;
  featureIntake?: FeatureIntake;
  onProgress?: OnProgress;
}

const NO_FEATURES: FeatureIntake = { wants: () => false, add() {} };

/**
 * Reads the sources three times over, holding little but the nodes' positions. Where they overlap,
 * the newest copy of an element is the one used.
 */
export async function readMap(
  sources: readonly OsmSource[],
  { roadSink, featureIntake = NO_FEATURES, onProgress }: MapOutputs,
): Promise<{ bbox: Bbox; flaws: MapFlaws }> {
  const flaws: MapFlaws = {
    unreadableLimits: 0,
    unmeasuredBridges: 0,
    incompleteRoads: 0,
    incompleteAreas: 0,
    unusableRestrictions: 0,
  };
  const nodes = new NodeStore();
  const underpasses = new Underpasses();
  const roads = new RoadReader(nodes, underpasses, roadSink, flaws);
  const features = new FeatureFeed(nodes, featureIntake, flaws);
  const seen = { taggedNodes: new IdTable(), ways: new IdTable(), relations: new IdTable() };

  async function pass(stage: Stage, visitorFor: (fetchedAt: string) => OsmVisitor): Promise<void> {
    const totalBytes = sources.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
    let done = 0;
    async function progress(bytes: number): Promise<void> {
      onProgress?.(stage, (done += bytes) / totalBytes);
      await featureIntake.catchUp?.();
    }
    onProgress?.(stage, 0);
    for (const source of sources.toSorted((a, b) => b.date.getTime() - a.date.getTime())) {
      await source.read({ ...visitorFor(source.date.toISOString()), progress });
    }
  }

  await pass('Reading nodes', (fetchedAt) => ({
    node(node) {
      if (!isWithinReach(node)) return;
      nodes.addPosition(node);
      if (node.tags === NO_TAGS || !seen.taggedNodes.add(node.id)) return;
      roads.addNode(node);
      features.addNode(node);
    },
    relation(relation) {
      if (relation.tags === NO_TAGS || !seen.relations.add(relation.id)) return;
      roads.addRelation(relation, fetchedAt);
      features.addRelation(relation);
    },
  }));

  await pass('Finding bridges', () => ({ way: (way) => underpasses.survey(way, nodes) }));

  await pass('Reading ways', (fetchedAt) => ({
    way(way) {
      // Overpass repeats ways without their tags, and such a copy must not hide the full one.
      if (way.tags !== NO_TAGS && !seen.ways.add(way.id)) return;
      const isDrivable = isRoad(way.tags);
      let covered: WayPiece[] | undefined;
      const pieces = (): WayPiece[] => {
        if (covered) return covered;
        const shape = nodes.piecesOf(way.nodeIds);
        if (isDrivable && !shape.whole) flaws.incompleteRoads++;
        return (covered = shape.pieces.filter(({ geometry }) => isCovered(geometry)));
      };
      features.addWay(way, pieces);
      underpasses.consider(way.tags, pieces);
      if (isDrivable) for (const piece of pieces()) roads.addRoad(way, piece, fetchedAt);
    },
  }));

  roads.finish();
  if (!roads.bbox) throw new ImportError('The map holds no UK roads.');
  features.finish();
  return { bbox: roads.bbox, flaws };
}
