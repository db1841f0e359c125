import { boundsOf, boxesOverlap, type Cell, decodeLine, type LonLat } from '@wide-berth/core';

import { areaShapes, shapesOf } from '../drawings';
import { bufferedBox, type GridBox, type GridPoint, NATIONAL, toGrid } from '../grid';
import type { Shape } from '../shape';
import coast from './coast.json';
import { smoothRing } from './smoothRing';

/** Landmarks for a map of only part of the country. Populations are rough, and only rank labels. */
const CITIES: [name: string, at: LonLat, thousands: number][] = [
  ['London', [-0.128, 51.507], 8800],
  ['Birmingham', [-1.903, 52.48], 1150],
  ['Glasgow', [-4.25, 55.861], 620],
  ['Manchester', [-2.245, 53.479], 550],
  ['Leeds', [-1.544, 53.797], 540],
  ['Edinburgh', [-3.188, 55.953], 510],
  ['Sheffield', [-1.47, 53.381], 500],
  ['Liverpool', [-2.992, 53.407], 490],
  ['Bristol', [-2.597, 51.454], 470],
  ['Leicester', [-1.133, 52.636], 370],
  ['Cardiff', [-3.179, 51.482], 360],
  ['Belfast', [-5.93, 54.596], 345],
  ['Nottingham', [-1.15, 52.953], 320],
  ['Newcastle upon Tyne', [-1.613, 54.974], 300],
  ['Plymouth', [-4.142, 50.371], 265],
  ['Southampton', [-1.404, 50.903], 250],
  ['Aberdeen', [-2.093, 57.148], 200],
  ['Norwich', [1.292, 52.629], 200],
  ['Oxford', [-1.258, 51.752], 160],
  ['Cambridge', [0.119, 52.206], 145],
  ['Dundee', [-2.97, 56.461], 145],
  ['York', [-1.082, 53.959], 140],
  ['Exeter', [-3.527, 50.726], 130],
  ['Carlisle', [-2.936, 54.895], 75],
  ['Inverness', [-4.226, 57.479], 48],
];

export const bundledCities = (imported: ReadonlySet<string>): Shape[] =>
  CITIES.filter(([name]) => !imported.has(name)).flatMap(([name, coordinates, thousands]) =>
    shapesOf({
      tags: { place: 'city', name, population: String(thousands * 1000) },
      geometry: { type: 'Point', coordinates },
      closed: false,
    }),
  );

const ringOf = (encoded: string): GridPoint[] => decodeLine(encoded).map(toGrid);

export const bundledLakes = (): Shape[] =>
  coast.lakes.flatMap((lake) => areaShapes({ natural: 'water' }, [[smoothRing(ringOf(lake))]]));

interface Landmass {
  box: GridBox;
  coarse: GridPoint[];
  smooth?: GridPoint[];
}

let landmasses: Landmass[] | undefined;

/** The British Isles to within a few hundred metres, and their neighbours more roughly. */
export function bundledLand(cell: Cell): GridPoint[][] {
  landmasses ??= coast.land.map(ringOf).map((coarse) => ({ coarse, box: boundsOf(coarse) }));
  const wanted = bufferedBox(cell);
  return landmasses
    .filter(({ box }) => boxesOverlap(box, wanted))
    .map((land) =>
      cell.z === NATIONAL.minZoom ? land.coarse : (land.smooth ??= smoothRing(land.coarse)),
    );
}
