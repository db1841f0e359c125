import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { SIGN_COLOURS } from '../../../src/theme';
import { BOLD, by, byZoom, is, type Expression } from '../style/expressions';
import { inked } from '../style/labelLayers';
import type { Palette } from '../style/palette';
import type { OverlayLayer, OverlaySourceId } from './sources';

type Extras = Partial<
  Pick<SymbolLayerSpecification, 'id' | 'filter' | 'minzoom' | 'layout' | 'paint'>
>;

const TEXT: Expression = ['get', 'text'];
const ALWAYS = { 'icon-allow-overlap': true } as const;

const FLAT_AND_TURNED: Extras['layout'] = {
  ...ALWAYS,
  'icon-ignore-placement': true,
  'icon-rotate': ['get', 'heading'],
  'icon-rotation-alignment': 'map',
};

const mark = (source: OverlaySourceId, { layout, ...extras }: Extras = {}): OverlayLayer => ({
  id: `${source}-mark`,
  source,
  type: 'symbol',
  filter: ['has', 'icon'],
  ...extras,
  layout: { 'icon-image': ['get', 'icon'], 'icon-padding': 0, ...layout },
});

const growing = (fullSize: number): Expression =>
  byZoom(
    [
      [9, fullSize * 0.8],
      [15, fullSize],
    ],
    1,
  );

const signs = (source: OverlaySourceId, size: number, extras: Extras): OverlayLayer =>
  mark(source, {
    ...extras,
    layout: {
      'icon-size': growing(size),
      'text-field': TEXT,
      'text-font': BOLD,
      'text-size': growing(size * 11),
      'text-letter-spacing': -0.03,
      'text-padding': 0,
      ...extras.layout,
    },
    paint: { 'text-color': SIGN_COLOURS.ink },
  });

function positionLayers({ theme }: Palette): OverlayLayer[] {
  const dot = { source: 'position', type: 'circle' } as const;
  const filter: Expression = ['has', 'accuracyAtZoom20'];
  const radius: Expression = ['get', 'accuracyAtZoom20'];
  return [
    {
      ...dot,
      id: 'position-accuracy',
      filter,
      paint: {
        'circle-color': theme.route.line,
        'circle-opacity': 0.14,
        'circle-pitch-alignment': 'map',
        'circle-radius': byZoom(
          [
            [0, 0],
            [20, radius],
          ],
          2,
        ),
      },
    },
    {
      ...dot,
      id: 'position-dot',
      filter,
      paint: {
        'circle-color': theme.tones.brand.solid,
        'circle-radius': 7,
        'circle-stroke-color': theme.colours.onSolid,
        'circle-stroke-width': 3,
      },
    },
    mark('position', { layout: { ...FLAT_AND_TURNED, 'icon-size': 0.75 } }),
  ];
}

function bubbleLayer({ scheme, theme: { colours } }: Palette): OverlayLayer {
  const isOther: Expression = ['has', 'routeId'];
  return mark('routeBubbles', {
    filter: ['has', 'text'],
    layout: {
      'symbol-sort-key': ['case', isOther, 1, 0],
      'icon-image': ['case', isOther, `bubble-${scheme}`, 'bubble-chosen'],
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [5, 9, 5, 9],
      'text-field': TEXT,
      'text-font': BOLD,
      'text-size': 12,
    },
    paint: { 'text-color': ['case', isOther, colours.ink, colours.onSolid] },
  });
}

/** What lies above the basemap's labels. Where marks collide, those later in the list win. */
export const markLayers = (palette: Palette): OverlayLayer[] => [
  mark('turnArrow', {
    minzoom: 13,
    layout: {
      ...FLAT_AND_TURNED,
      'icon-offset': [0, -4],
      'icon-size': byZoom([
        [13, 0.8],
        [17, 1.4],
      ]),
    },
  }),
  mark('passingPlaces', { minzoom: 12, layout: { 'icon-size': growing(1) } }),
  signs('signs', 0.85, { id: 'signs-met', filter: is('breached', false), minzoom: 12.5 }),
  mark('hazards', { minzoom: 7, layout: { 'icon-size': growing(1) } }),
  mark('cameras', { minzoom: 8, layout: { 'icon-size': growing(1) } }),
  mark('excludedRoads', { minzoom: 9, layout: ALWAYS }),
  mark('includedRoads', { layout: ALWAYS }),
  bubbleLayer(palette),
  signs('barredRoute', 1.05, { layout: { ...ALWAYS, 'text-allow-overlap': true } }),
  mark('pins', {
    layout: {
      ...ALWAYS,
      'icon-anchor': by('kind', { destination: 'bottom' }, 'center'),
      'text-field': TEXT,
      'text-font': BOLD,
      'text-size': 12,
      'text-anchor': 'top',
      'text-radial-offset': by('kind', { destination: 0.3 }, 1.4),
      'text-optional': true,
    },
    paint: inked(palette.ink, palette),
  }),
  signs('signs', 1.05, { id: 'signs-breached', filter: is('breached', true) }),
  mark('droppedPin', { layout: { ...ALWAYS, 'icon-anchor': 'bottom' } }),
  ...positionLayers(palette),
];
