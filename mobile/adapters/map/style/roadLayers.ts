import type { TileRoadKind } from '@wide-berth/core';

import { by, byZoom, is, ROUND, type Expression } from './expressions';
import type { Palette } from './palette';
import type { BasemapLayer } from './tileLayer';

const ZOOMS = [5, 9, 12, 14, 16, 19];

/** Points, at each of `ZOOMS`. */
const WIDTHS: Record<TileRoadKind, number[]> = {
  motorway: [1, 2.2, 4, 7, 14, 56],
  trunk: [0.7, 1.8, 3.6, 7, 14, 52],
  primary: [0.4, 1.3, 3.3, 6.5, 13, 50],
  secondary: [0, 0.8, 3, 6, 12, 46],
  tertiary: [0, 0.4, 2.4, 5, 11, 42],
  minor: [0, 0, 1.3, 3.6, 9, 36],
  service: [0, 0, 0.3, 1.4, 4, 18],
};
const EDGES = [0.2, 0.9, 1.3, 1.5, 1.8, 3];
const SLIP_ROAD_SHARE = 0.65;

const roadWidth = (withEdges: boolean): Expression =>
  byZoom(
    ZOOMS.map((zoom, i) => {
      const widths = (share: number): Expression => {
        const edges = withEdges ? EDGES[i] : 0;
        const cases = Object.entries(WIDTHS).map(([kind, all]) => [kind, all[i] * share + edges]);
        return by('kind', Object.fromEntries(cases), 0);
      };
      return [zoom, ['case', ['has', 'slip'], widths(SLIP_ROAD_SHARE), widths(1)]];
    }),
  );

function carriageways(palette: Palette, id: string, filter: Expression): BasemapLayer[] {
  const { road, mainRoad, motorway, roadEdge, mainRoadEdge: edge } = palette;
  const shared = { type: 'line', 'source-layer': 'road', filter } as const;
  const opacity = by('level', { tunnel: 0.4 }, 1);
  return [
    {
      ...shared,
      id: `${id}-edge`,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': by('kind', { motorway: edge, trunk: edge, primary: edge }, roadEdge),
        'line-width': roadWidth(true),
        'line-opacity': opacity,
      },
    },
    {
      ...shared,
      id,
      layout: ROUND,
      paint: {
        'line-color': by('kind', { motorway, trunk: mainRoad, primary: mainRoad }, road),
        'line-width': roadWidth(false),
        'line-opacity': opacity,
      },
    },
  ];
}

export const roadLayers = (palette: Palette): BasemapLayer[] => [
  {
    id: 'track-and-ferry',
    type: 'line',
    'source-layer': 'link',
    filter: ['any', is('kind', 'track'), is('kind', 'ferry')],
    paint: {
      'line-color': by('kind', { ferry: palette.ferry }, palette.track),
      'line-dasharray': [4, 2.5],
      'line-width': byZoom([
        [10, 0.8],
        [18, 2],
      ]),
    },
  },
  {
    id: 'rail-and-runway',
    type: 'line',
    'source-layer': 'link',
    filter: ['any', is('kind', 'rail'), is('kind', 'runway')],
    paint: {
      'line-color': by('kind', { runway: palette.building }, palette.rail),
      'line-width': byZoom([
        [9, 0.5],
        [14, by('kind', { runway: 14 }, 1.1)],
        [18, by('kind', { runway: 160 }, 2.4)],
      ]),
    },
  },
  {
    id: 'sleepers',
    type: 'line',
    'source-layer': 'link',
    minzoom: 12,
    filter: is('kind', 'rail'),
    paint: {
      'line-color': palette.rail,
      'line-dasharray': [0.2, 3],
      'line-width': byZoom([
        [12, 3.5],
        [18, 8],
      ]),
    },
  },
  ...carriageways(palette, 'road', ['!=', ['get', 'level'], 'bridge']),
  ...carriageways(palette, 'bridge', is('level', 'bridge')),
];
