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
  outlines: Outline[];
}

/** On disk each point is a step from the last, which keeps the numbers short. */
export type StoredShape = [drawing: string, steps: number[][]];

export function storedShape({ drawing, outline }: Shape): StoredShape {
  const steps = outline.map((points) => {
    const flat: number[] = [];
    let [x, y] = [0, 0];
    for (const point of points) {
      flat.push(point[0] - x, point[1] - y);
      x = point[0];
      y = point[1];
    }
    return flat;
  });
  return [JSON.stringify(drawing), steps];
}

function pointsOf(steps: number[]): GridPoint[] {
  const points: GridPoint[] = [];
  for (let i = 0, x = 0, y = 0; i < steps.length; i += 2) {
    points.push([(x += steps[i]), (y += steps[i + 1])]);
  }
  return points;
}

export function groupsOf(shapes: StoredShape[]): ShapeGroup[] {
  const groups = new Map<string, ShapeGroup>();
  for (const [drawing, steps] of shapes) {
    let group = groups.get(drawing);
    if (!group) groups.set(drawing, (group = { drawing: JSON.parse(drawing), outlines: [] }));
    group.outlines.push(steps.map(pointsOf));
  }
  return [...groups.values()];
}
