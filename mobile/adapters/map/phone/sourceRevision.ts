import type { GeoJSONSourceRef } from '@maplibre/maplibre-react-native';
import type { Feature, FeatureCollection, Polygon } from 'geojson';

import { oncePer } from '../oncePer';

const WORLD: Polygon = {
  type: 'Polygon',
  coordinates: [
    [
      [-180, -85],
      [180, -85],
      [180, 85],
      [-180, 85],
      [-180, -85],
    ],
  ],
};

let revisionCount = 0;
const getRevision = oncePer((_data: FeatureCollection) => ++revisionCount);

/**
 * The native map parses a source's data in the background and has no event for when it is done. So
 * this adds a feature that lies in every tile and identifies `data`. The source's layers must filter it out.
 */
export function addRevisionMarker(data: FeatureCollection): FeatureCollection {
  const properties = { revision: getRevision(data) };
  const marker: Feature = { type: 'Feature', properties, geometry: WORLD };
  return { ...data, features: [...data.features, marker] };
}

/** Whether every loaded tile of `source` was cut from `addRevisionMarker(data)`. */
export async function hasParsedData(
  source: GeoJSONSourceRef,
  data: FeatureCollection,
): Promise<boolean> {
  const { features: markers } = await source.getData(['has', 'revision']);
  const revision = getRevision(data);
  return markers.length > 0 && markers.every(({ properties }) => properties?.revision === revision);
}
