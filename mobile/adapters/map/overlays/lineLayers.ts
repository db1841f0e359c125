import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { STATUS_PATTERNS } from '../../../src/components/map/statusPatterns';
import {
  by,
  byZoom,
  is,
  lineWidth,
  ROUND,
  type Expression,
  type Stops,
} from '../style/expressions';
import type { Palette } from '../style/palette';
import type { OverlayLayer, OverlaySourceId } from './sources';

const ROAD: Stops<number> = [
  [8, 2.4],
  [12, 3.2],
  [14, 5],
  [16, 8],
  [19, 16],
];
const ROUTE: Stops<number> = [
  [5, 4.5],
  [12, 7],
  [16, 14],
  [19, 26],
];
/** Narrower than the route, which shows on either side. */
const FLAGGED: Stops<number> = ROUTE.map(([zoom, width]) => [zoom, 2 + width * 0.55]);
const ARROW: Stops<number> = [
  [13, 5.6],
  [17, 9.8],
];

const { clear, narrow, restricted } = STATUS_PATTERNS;

/** Most streets are unknown, so at the full width they would obscure the other statuses. */
const UNKNOWN_ROAD: Stops<number> = [
  [8, 1.4],
  [12, 1.6],
  [14, 3.2],
  [16, 6],
  [19, 13],
];
const SERVICE_ROAD_SCALE = 0.55;
const HATCHING_SCALE = 0.82;

const getUnknownRoadWidth = (scale: number): Expression =>
  byZoom(
    UNKNOWN_ROAD.map(([zoom, width]) => [
      zoom,
      ['case', ['has', 'isService'], width * scale * SERVICE_ROAD_SCALE, width * scale],
    ]),
  );

interface Extras {
  filter?: Expression;
  minzoom?: number;
  layout?: LineLayerSpecification['layout'];
  paint?: LineLayerSpecification['paint'];
}

const BUTT = { 'line-join': 'round' } as const;

const stroke = (
  source: OverlaySourceId,
  part: string,
  colour: string | Expression,
  width: number | Expression,
  { paint, ...extras }: Extras = {},
): OverlayLayer => ({
  id: `${source}-${part}`,
  source,
  type: 'line',
  layout: ROUND,
  ...extras,
  paint: { 'line-color': colour, 'line-width': width, ...paint },
});

function statusLayers(source: 'roads' | 'flagged', palette: Palette): OverlayLayer[] {
  const colours = palette.theme.statuses;
  const stops = source === 'roads' ? ROAD : FLAGGED;
  const getUnknownWidth = (scale: number): Expression =>
    source === 'roads' ? getUnknownRoadWidth(scale) : lineWidth(stops, { times: scale });
  const band = (status: keyof typeof colours, times: number): OverlayLayer =>
    stroke(source, status, colours[status], lineWidth(stops, { times }), {
      filter: is('status', status),
    });
  return [
    stroke(source, 'unknown', colours.unknown, getUnknownWidth(1), {
      filter: is('status', 'unknown'),
    }),
    {
      id: `${source}-hatching`,
      source,
      type: 'line',
      filter: is('status', 'unknown'),
      layout: BUTT,
      paint: {
        'line-pattern': `hatch-${palette.scheme}`,
        'line-width': getUnknownWidth(HATCHING_SCALE),
      },
    },
    band('clear', clear.width),
    band('narrow', 1),
    stroke(source, 'dashes', narrow.colour, lineWidth(stops, { times: narrow.width }), {
      filter: is('status', 'narrow'),
      layout: BUTT,
      paint: { 'line-dasharray': [narrow.dash / narrow.width, narrow.gap / narrow.width] },
    }),
    band('restricted', 1),
    stroke(source, 'dots', restricted.colour, lineWidth(stops, { times: restricted.width }), {
      filter: is('status', 'restricted'),
      paint: { 'line-dasharray': [0, restricted.gap / restricted.width] },
    }),
  ];
}

function regionLayers({ theme: { tones } }: Palette): OverlayLayer[] {
  const colour = tones.neutral.ink;
  return [
    {
      id: 'regions-fill',
      source: 'regions',
      type: 'fill',
      paint: { 'fill-color': colour, 'fill-opacity': 0.04 },
    },
    stroke('regions', 'edge', colour, 1.2),
  ];
}

function chosenRoadLayers({ theme: { colours, route }, casing }: Palette): OverlayLayer[] {
  const outlined = (source: OverlaySourceId, colour: string): OverlayLayer[] => [
    stroke(source, 'edge', colour, lineWidth(ROAD, { plus: 8 })),
    stroke(source, 'line', casing, lineWidth(ROAD, { plus: 3 })),
  ];
  return [
    ...outlined('excludedRoads', colours.outline),
    ...outlined('includedRoads', route.line),
    ...outlined('selectedRoad', colours.ink),
  ];
}

/** What lies between the basemap's roads and its labels, from the bottom up. */
export function lineLayers(palette: Palette): OverlayLayer[] {
  const { colours, route, statuses } = palette.theme;
  const trafficColour = by('level', { slow: palette.slow }, palette.queuing);
  return [
    ...regionLayers(palette),
    ...chosenRoadLayers(palette),
    ...statusLayers('roads', palette),
    stroke('barredRoute', 'line', statuses.restricted, lineWidth(ROUTE, { times: 0.55 }), {
      layout: BUTT,
      paint: { 'line-opacity': 0.5, 'line-dasharray': [2, 1.2] },
    }),
    stroke('otherRoutes', 'edge', palette.otherRouteEdge, lineWidth(ROUTE, { plus: 1 })),
    stroke('otherRoutes', 'line', palette.otherRoute, lineWidth(ROUTE, { plus: -1.2 })),
    // A sleeve round the route, so that a jam never hides a narrow stretch or passes for one.
    stroke('traffic', 'line', trafficColour, lineWidth(ROUTE, { plus: 9 }), { layout: BUTT }),
    stroke('route', 'edge', palette.routeEdge, lineWidth(ROUTE, { plus: 3 })),
    stroke('route', 'line', route.line, lineWidth(ROUTE)),
    ...statusLayers('flagged', palette),
    stroke('driven', 'line', palette.driven, lineWidth(ROUTE, { plus: 3.5 })),
    stroke('gaps', 'line', colours.muted, 4, { paint: { 'line-dasharray': [0, 2] } }),
    stroke('turnArrow', 'edge', '#0F172A', lineWidth(ARROW, { plus: 3 }), { minzoom: 13 }),
    stroke('turnArrow', 'line', '#FFFFFF', lineWidth(ARROW), { minzoom: 13 }),
  ];
}
