import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { bearingDeg, labelText, type Bbox, type LonLat } from '@wide-berth/core';
import type { Feature } from 'geojson';

import type { LimitSign, MapOverlays, RoadLine, StatusLine } from '../../../src/services/map';
import { getMidpoint } from '../../../src/utils/getMidpoint';
import { metresPerPoint } from '../camera';
import { oncePer } from '../oncePer';
import { mostDistinctPoint } from './labelPoints';

type Properties = Record<string, string | number | boolean | undefined>;

export interface OverlaySource {
  /** It is drawn again only when one of these changes. */
  from: (keyof MapOverlays)[];
  features(overlays: Partial<MapOverlays>): Feature[];
}

const point = (coordinates: LonLat, properties: Properties = {}): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates },
});

/** A phone rejects a whole source over one line with a single point. */
const line = (coordinates: LonLat[] | null | undefined, properties: Properties = {}): Feature[] =>
  coordinates && coordinates.length > 1
    ? [{ type: 'Feature', properties, geometry: { type: 'LineString', coordinates } }]
    : [];

const statusLine = oncePer(({ geometry, osmWayId, status, isService }: StatusLine) =>
  line(geometry, { osmWayId, status, ...(isService && { isService }) }),
);

const sign = ({ at, osmWayId, kind, text, breached }: LimitSign): Feature =>
  point(at, {
    ...(osmWayId && { osmWayId }),
    icon: `sign-${kind}`,
    text: labelText(text),
    breached,
  });

const chosenRoads = (roads: readonly RoadLine[], choice: 'included' | 'excluded'): Feature[] =>
  roads
    .filter(({ geometry }) => geometry.length > 0)
    .flatMap(({ geometry, osmWayId }) => [
      ...line(geometry, { osmWayId, choice }),
      point(getMidpoint(geometry), { osmWayId, icon: choice }),
    ]);

function toPolygon([west, south, east, north]: Bbox): Feature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function routeBubbles({ route, otherRoutes = [] }: Partial<MapOverlays>): Feature[] {
  const routes = route ? [route, ...otherRoutes] : otherRoutes;
  return routes.flatMap((own) => {
    if (!own.label || own.geometry.length === 0) return [];
    const rest = routes.filter((other) => other !== own).map(({ geometry }) => geometry);
    return point(mostDistinctPoint(own.geometry, rest), {
      text: labelText(own.label),
      ...(own !== route && { routeId: own.id }),
    });
  });
}

function arrow(path: LonLat[]): Feature[] {
  if (path.length < 2) return [];
  const [before, tip] = path.slice(-2);
  return [...line(path), point(tip, { icon: 'turn-head', heading: bearingDeg(before, tip) })];
}

const single = <Name extends keyof MapOverlays>(
  name: Name,
  draw: (value: NonNullable<MapOverlays[Name]>) => Feature[],
): OverlaySource => ({
  from: [name],
  features: ({ [name]: value }) => (value ? draw(value) : []),
});

export const OVERLAY_SOURCES = {
  regions: single('regions', (boxes) => boxes.map(toPolygon)),
  roads: single('roads', (roads) => roads.flatMap(statusLine)),
  includedRoads: single('includedRoads', (roads) => chosenRoads(roads, 'included')),
  excludedRoads: single('excludedRoads', (roads) => chosenRoads(roads, 'excluded')),
  selectedRoad: single('selectedRoad', ({ geometry, osmWayId }) => line(geometry, { osmWayId })),
  barredRoute: single('barredRoute', ({ geometry, obstacle }) => [
    ...line(geometry),
    sign(obstacle),
  ]),
  otherRoutes: single('otherRoutes', (routes) =>
    routes.flatMap(({ geometry, id }) => line(geometry, { routeId: id })),
  ),
  route: single('route', ({ geometry, id }) => line(geometry, { id })),
  routeBubbles: { from: ['route', 'otherRoutes'], features: routeBubbles },
  traffic: single('traffic', (lines) =>
    lines.flatMap(({ geometry, level }) => line(geometry, { level })),
  ),
  flagged: single('flagged', (stretches) => stretches.flatMap(statusLine)),
  driven: single('driven', (path) => line(path)),
  turnArrow: single('turnArrow', arrow),
  gaps: single('gaps', (gaps) => gaps.flatMap((ends) => line(ends))),
  passingPlaces: single('passingPlaces', (places) =>
    places.map((at) => point(at, { icon: 'passing-place' })),
  ),
  cameras: single('cameras', (cameras) => cameras.map(({ at }) => point(at, { icon: 'camera' }))),
  hazards: single('hazards', (hazards) =>
    hazards.map(({ at, symbol, osmWayId }) =>
      point(at, { icon: `hazard-${symbol}`, ...(osmWayId && { osmWayId }) }),
    ),
  ),
  signs: single('signs', (signs) => signs.map(sign)),
  pins: single('pins', (pins) =>
    pins.map(({ at, kind, label = '' }) =>
      point(at, { kind, icon: `pin-${kind}`, text: labelText(label) }),
    ),
  ),
  droppedPin: single('droppedPin', (at) => [point(at, { icon: 'pin-dropped' })]),
  position: single('position', ({ at, headingDeg, accuracyM }) => [
    typeof headingDeg === 'number'
      ? point(at, { icon: 'vehicle', heading: headingDeg })
      : point(at, { accuracyAtZoom20: (accuracyM ?? 0) / metresPerPoint(at[1], 20) }),
  ]),
} satisfies Record<keyof MapOverlays | 'routeBubbles', OverlaySource>;

export type OverlaySourceId = keyof typeof OVERLAY_SOURCES;

export const OVERLAY_SOURCE_IDS = Object.keys(OVERLAY_SOURCES) as OverlaySourceId[];

export type OverlayLayer = (
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | SymbolLayerSpecification
) & { source: OverlaySourceId };
