import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { type PbfContent, toOsmPbf } from '@wide-berth/dev/support/osmPbf';
import type { GraphCamera, GraphWay, TurnRestriction } from '@wide-berth/router';

import { type OsmSource, sourceOf } from '../../src/import/osm';
import { readMap } from '../../src/import/readMap';
import type { OsmFeature } from '../../src/import/sink';
import { Drawing, type Legend } from '../sketch/drawing';

export const pbfBytes = (content: PbfContent) => Buffer.concat([...toOsmPbf(content)]);

/** A folder that lasts for the suite. */
export function useFolder() {
  const path = mkdtempSync(join(tmpdir(), 'wide-berth-test-'));
  afterAll(() => rmSync(path, { recursive: true }));
  return {
    path,
    write(name: string, content: string | Uint8Array) {
      writeFileSync(join(path, name), content);
      return join(path, name);
    },
  };
}

/** Everything that the import would store, collected instead. */
export async function readAll(...sources: OsmSource[]) {
  const ways: GraphWay[] = [];
  const restrictions: TurnRestriction[] = [];
  const cameras: GraphCamera[] = [];
  const features: OsmFeature[] = [];
  const result = await readMap(sources, {
    roadSink: {
      addWay: (way) => ways.push(way),
      addRestriction: (restriction) => restrictions.push(restriction),
      addCamera: (camera) => cameras.push(camera),
    },
    featureIntake: {
      wants: (tags) => Object.keys(tags).length > 0,
      add: (feature) => features.push(feature),
    },
  });
  return { ...result, ways, restrictions, cameras, features };
}

export async function readDrawing(picture: string, legend: Legend, { without = '' } = {}) {
  const drawing = new Drawing(picture, legend);
  const elements = drawing.elements();
  const missing = [...without].map((name) => drawing.nodeId(name));
  const nodes = elements.nodes.filter(({ id }) => !missing.includes(id));
  return { drawing, ...(await readAll(sourceOf({ ...elements, nodes }, new Date()))) };
}
