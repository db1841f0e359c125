import { BOLD, by, byZoom, is, REGULAR, type Expression } from './expressions';
import type { Palette } from './palette';
import type { BasemapLayer } from './tileLayer';

const NAME: Expression = ['get', 'name'];
const IS_TOWN: Expression = ['any', is('kind', 'city'), is('kind', 'town')];

export const inked = (colour: string, { halo }: Palette) =>
  ({ 'text-color': colour, 'text-halo-color': halo, 'text-halo-width': 1.6 }) as const;

/** Where labels collide, those later in the list win. */
export const labelLayers = (palette: Palette): BasemapLayer[] => [
  {
    id: 'one-way',
    type: 'symbol',
    'source-layer': 'one_way',
    minzoom: 15.5,
    layout: { 'symbol-placement': 'line', 'symbol-spacing': 160, 'icon-image': 'one-way' },
  },
  {
    id: 'river-name',
    type: 'symbol',
    'source-layer': 'waterway',
    minzoom: 12,
    filter: ['has', 'name'],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 400,
      'text-field': NAME,
      'text-font': REGULAR,
      'text-size': 11,
      'text-letter-spacing': 0.06,
      'text-max-angle': 30,
    },
    paint: inked(palette.waterInk, palette),
  },
  {
    id: 'lake-name',
    type: 'symbol',
    'source-layer': 'water_name',
    layout: {
      'text-field': NAME,
      'text-font': REGULAR,
      'text-size': 11,
      'text-letter-spacing': 0.06,
      'text-max-width': 6,
    },
    paint: { ...inked(palette.waterInk, palette), 'text-halo-color': palette.water },
  },
  {
    id: 'road-name',
    type: 'symbol',
    'source-layer': 'road_name',
    minzoom: 13,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': NAME,
      'text-font': REGULAR,
      'text-max-angle': 30,
      'text-pitch-alignment': 'viewport',
      // Beside the road, so that a name never hides its status.
      'text-offset': [0, -1],
      'text-size': byZoom([
        [13, 10],
        [18, 14],
      ]),
    },
    paint: inked(palette.mutedInk, palette),
  },
  {
    id: 'road-number',
    type: 'symbol',
    'source-layer': 'road_number',
    minzoom: 7,
    layout: {
      'text-field': NAME,
      'text-font': BOLD,
      'text-size': 10,
      'text-padding': 22,
      'icon-image': by(
        'kind',
        { motorway: `number-motorway-${palette.scheme}`, trunk: `number-trunk-${palette.scheme}` },
        `number-other-${palette.scheme}`,
      ),
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 4.5, 2, 4.5],
    },
    paint: { 'text-color': by('kind', { motorway: '#FFFFFF', trunk: '#FFF3C4' }, palette.ink) },
  },
  {
    id: 'stop',
    type: 'symbol',
    'source-layer': 'stop',
    layout: {
      'icon-image': ['concat', 'stop-', ['get', 'kind']],
      'icon-size': by('kind', { layby: 0.75, fuel: 0.85 }, 1),
      'text-field': ['step', ['zoom'], '', 13, ['coalesce', NAME, '']],
      'text-font': REGULAR,
      'text-size': 11,
      'text-anchor': 'top',
      'text-offset': [0, 1.1],
      'text-max-width': 8,
      'text-optional': true,
    },
    paint: inked(palette.mutedInk, palette),
  },
  {
    id: 'village',
    type: 'symbol',
    'source-layer': 'place',
    maxzoom: 16,
    filter: ['!', IS_TOWN],
    layout: {
      'symbol-sort-key': ['-', 0, ['get', 'population']],
      'text-field': NAME,
      'text-font': REGULAR,
      'text-max-width': 7,
      'text-padding': 6,
      'text-size': byZoom(
        [
          [9, 10.5],
          [14, by('kind', { village: 14 }, 12)],
        ],
        1,
      ),
    },
    paint: {
      ...inked(palette.ink, palette),
      'text-color': by('kind', { village: palette.ink }, palette.mutedInk),
    },
  },
  {
    id: 'town',
    type: 'symbol',
    'source-layer': 'place',
    maxzoom: 14.5,
    filter: IS_TOWN,
    layout: {
      'symbol-sort-key': ['-', 0, ['get', 'population']],
      'text-field': NAME,
      'text-font': BOLD,
      'text-max-width': 7,
      'text-size': byZoom(
        [
          [4, by('kind', { city: 11 }, 10)],
          [13, by('kind', { city: 19 }, 15)],
        ],
        1.1,
      ),
    },
    paint: inked(palette.ink, palette),
  },
];
