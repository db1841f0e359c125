import type { TileLayers } from '@wide-berth/core';

import type { GridPoint } from './grid';

/** The coastline is no layer of a tile, but the ground is made from it. */
type Layers = TileLayers & { coastline: Record<string, never> };

/** How something shows on the map. */
export type Drawing = {
  [Layer in keyof Layers]: [layer: Layer, minZoom: number, properties: Layers[Layer]];
}[keyof Layers];

export const FORMS: Record<keyof Layers, 'point' | 'line' | 'directed line' | 'area'> = {
  ground: 'area',
  cover: 'area',
  water: 'area',
  building: 'area',
  waterway: 'line',
  link: 'line',
  road: 'line',
  road_name: 'line',
  one_way: 'directed line',
  coastline: 'directed line',
  // Stored as lines, on which the cutter then picks points.
  road_number: 'point',
  water_name: 'point',
  stop: 'point',
  place: 'point',
};

/** An area's outline and holes, or a single line, or a line of one point. */
export type Outline = GridPoint[][];

export interface Shape {
  drawing: Drawing;
  outline: Outline;
}

/** All that is drawn in exactly one way. It becomes a single feature in each tile. */
export interface ShapeGroup {
  drawing: Drawing;
  outlines: Iterable<Outline>;
}

/** Points as one flat list of steps from the last, which is small in memory and on disk. */
export type Steps = number[];

export type StoredShape = [drawing: string, outline: Steps[]];

export function stepsOf(points: GridPoint[]): Steps {
  const steps: Steps = new Array(points.length * 2);
  for (let i = 0, x = 0, y = 0; i < points.length; i++) {
    x += steps[2 * i] = points[i][0] - x;
    y += steps[2 * i + 1] = points[i][1] - y;
  }
  return steps;
}

export function pointsOf(steps: Steps): GridPoint[] {
  const points: GridPoint[] = [];
  for (let i = 0, x = 0, y = 0; i < steps.length; i += 2) {
    points.push([(x += steps[i]), (y += steps[i + 1])]);
  }
  return points;
}

export const storedShape = ({ drawing, outline }: Shape): StoredShape => [
  JSON.stringify(drawing),
  outline.map(stepsOf),
];

/** Outlines are unpacked only as they are read, since a city's cell holds millions of points. */
export function groupsOf(shapes: StoredShape[]): ShapeGroup[] {
  const byDrawing = new Map<string, Steps[][]>();
  for (const [drawing, outline] of shapes) {
    const others = byDrawing.get(drawing);
    if (others) others.push(outline);
    else byDrawing.set(drawing, [outline]);
  }
  return Array.from(byDrawing, ([drawing, stored]) => ({
    drawing: JSON.parse(drawing),
    outlines: {
      *[Symbol.iterator]() {
        for (const outline of stored) yield outline.map(pointsOf);
      },
    },
  }));
}
