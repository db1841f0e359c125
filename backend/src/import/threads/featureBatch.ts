import type { LonLat } from '@wide-berth/core';

import type { OsmFeature } from '../sink';

/** Features packed flat, which crosses to another thread far faster than their objects would. */
export interface FeatureBatch {
  /** For each node and way: id, closed, tag count, each tag's two texts, point count, points. */
  numbers: Float64Array;
  texts: string[];
  /** These are few, and come last. */
  multipolygons: OsmFeature[];
}

const BATCH_NUMBERS = 100_000;
const BATCH_MULTIPOLYGONS = 100;

export class FeaturePacker {
  private readonly numbers: number[] = [];
  private readonly texts = new Map<string, number>();
  private readonly multipolygons: OsmFeature[] = [];

  get isFull(): boolean {
    return this.numbers.length >= BATCH_NUMBERS || this.multipolygons.length >= BATCH_MULTIPOLYGONS;
  }

  add(feature: OsmFeature): void {
    const { id, closed, tags, geometry } = feature;
    if (geometry.type === 'MultiPolygon') return void this.multipolygons.push(feature);

    const keys = Object.keys(tags);
    this.numbers.push(id, Number(closed), keys.length);
    for (const key of keys) this.numbers.push(this.numberOf(key), this.numberOf(tags[key] ?? ''));
    const points = geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates;
    this.numbers.push(points.length);
    for (const point of points) this.numbers.push(point[0], point[1]);
  }

  pack(): FeatureBatch {
    const { numbers, texts, multipolygons } = this;
    return { numbers: new Float64Array(numbers), texts: [...texts.keys()], multipolygons };
  }

  private numberOf(text: string): number {
    return this.texts.get(text) ?? this.texts.set(text, this.texts.size).size - 1;
  }
}

export function* unpackFeatures({
  numbers,
  texts,
  multipolygons,
}: FeatureBatch): Generator<OsmFeature> {
  for (let at = 0; at < numbers.length;) {
    const id = numbers[at++];
    const closed = numbers[at++] === 1;
    const tags: Record<string, string> = Object.create(null);
    for (let left = numbers[at++]; left > 0; left--)
      tags[texts[numbers[at++]]] = texts[numbers[at++]];
    const points: LonLat[] = [];
    for (let left = numbers[at++]; left > 0; left--) points.push([numbers[at++], numbers[at++]]);

    yield points.length === 1
      ? { element: 'node', id, tags, geometry: { type: 'Point', coordinates: points[0] }, closed }
      : { element: 'way', id, tags, geometry: { type: 'LineString', coordinates: points }, closed };
  }
  yield* multipolygons;
}
