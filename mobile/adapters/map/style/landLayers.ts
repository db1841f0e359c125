import { by, byZoom, is, ROUND } from './expressions';
import type { Palette } from './palette';
import type { BasemapLayer } from './tileLayer';

/** Opaque, so that a tile hides whatever coarser or older tile lies beneath it. */
export function groundLayers(palette: Palette): BasemapLayer[] {
  // From afar, green picks out the part of the country that has road data.
  const mapped = byZoom(
    [
      [5.5, palette.mappedFromAfar],
      [9, palette.mapped],
    ],
    1,
  );
  return Object.entries({ sea: palette.water, land: palette.unmapped, mapped }).map(
    ([kind, colour]) => ({
      id: kind,
      type: 'fill',
      'source-layer': 'ground',
      filter: is('kind', kind),
      paint: { 'fill-color': colour, 'fill-antialias': false },
    }),
  );
}

export const waterLayer = ({ water }: Palette): BasemapLayer => ({
  id: 'water',
  type: 'fill',
  'source-layer': 'water',
  paint: { 'fill-color': water },
});

export function landLayers(palette: Palette): BasemapLayer[] {
  const { town, works, heath, grass, sand, wood, campsite, parking } = palette;
  return [
    {
      id: 'cover',
      type: 'fill',
      'source-layer': 'cover',
      paint: {
        'fill-color': by('kind', { works, heath, grass, sand, wood, campsite, parking }, town),
        'fill-antialias': false,
      },
    },
    {
      id: 'waterway',
      type: 'line',
      'source-layer': 'waterway',
      layout: ROUND,
      paint: {
        'line-color': palette.water,
        'line-width': byZoom([
          [8, 0.7],
          [13, by('kind', { river: 2.4 }, 0.8)],
          [18, by('kind', { river: 16 }, 5)],
        ]),
      },
    },
    waterLayer(palette),
    {
      id: 'building',
      type: 'fill',
      'source-layer': 'building',
      minzoom: 14,
      paint: {
        'fill-color': palette.building,
        'fill-opacity': byZoom([
          [14, 0.45],
          [15, 1],
        ]),
      },
    },
  ];
}
