import { MAX_TILE_ZOOM, type TileRoadKind } from '@wide-berth/core';

import type { Tags } from '../../osm/elements';
import { isPresent, readOneWay, readRoadClass, readRoadNumbers } from '../../tags';
import { LOCAL, REGIONAL } from '../grid';
import type { Drawing } from '../shape';
import { labelOf } from './names';

/** The zooms at which a road, its number and its name appear. */
const ROAD_ZOOMS: Record<TileRoadKind, [line: number, number: number, name: number]> = {
  motorway: [5, 7, 14],
  trunk: [6, 8, 13],
  primary: [7, 9, 13],
  secondary: [9, 11, 13],
  tertiary: [10, 13, 13],
  minor: [11, 14, 14],
  service: [14, 14, 14],
};
const STREET_ZOOM = 12;

const RAILWAYS = new Set(['rail', 'narrow_gauge', 'light_rail', 'preserved']);

function roadKind(roadClass: string): TileRoadKind {
  const parent = roadClass.replace('_link', '');
  if (parent in ROAD_ZOOMS) return parent as TileRoadKind;
  return parent === 'track' ? 'service' : 'minor';
}

function roadDrawings(tags: Tags, roadClass: string): Drawing[] {
  const kind = roadKind(roadClass);
  const [lineZoom, numberZoom, nameZoom] = ROAD_ZOOMS[kind];
  const slip = roadClass.endsWith('_link') || undefined;
  const level = isPresent(tags.bridge) ? 'bridge' : isPresent(tags.tunnel) ? 'tunnel' : undefined;
  const zoom = roadClass === 'residential' ? STREET_ZOOM : slip ? LOCAL.minZoom : lineZoom;
  const drawings: Drawing[] = [['road', zoom, { kind, slip, level }]];

  const name = labelOf(tags);
  const [number] = tags.ref ? readRoadNumbers(tags.ref) : [];
  if (name) drawings.push(['road_name', nameZoom, { kind, name }]);
  if (number && !slip) drawings.push(['road_number', numberZoom, { kind, name: number }]);
  if (kind !== 'service' && readOneWay(tags)) drawings.push(['one_way', MAX_TILE_ZOOM, {}]);
  return drawings;
}

export function lineDrawings(tags: Tags): Drawing[] {
  const roadClass = readRoadClass(tags);
  if (roadClass === 'ferry') return [['link', REGIONAL.minZoom, { kind: 'ferry' }]];
  if (roadClass) return roadDrawings(tags, roadClass);
  if (tags.natural === 'coastline') return [['coastline', REGIONAL.minZoom, {}]];
  if (isPresent(tags.tunnel)) return [];

  if (tags.highway === 'track') return [['link', MAX_TILE_ZOOM, { kind: 'track' }]];
  if (tags.aeroway === 'runway' && !isPresent(tags.area)) return [['link', 11, { kind: 'runway' }]];
  if (RAILWAYS.has(tags.railway ?? '') && !tags.service) return [['link', 9, { kind: 'rail' }]];
  if (tags.waterway === 'river' || tags.waterway === 'canal') {
    return [['waterway', 9, { kind: 'river', name: labelOf(tags) }]];
  }
  if (tags.waterway === 'stream') return [['waterway', 13, { kind: 'stream' }]];
  return [];
}
