import type { Feature, FeatureCollection } from 'geojson';

import { oncePer } from '../oncePer';

const featureText = oncePer((feature: Feature) => JSON.stringify(feature));

/** The native side takes a whole source as text. After a pan, only the new roads need writing out. */
export const geoJsonText = ({ features }: FeatureCollection): string =>
  `{"type":"FeatureCollection","features":[${features.map(featureText).join()}]}`;
