import type { LonLat } from '@wide-berth/core';
import proj4 from 'proj4';

/** EPSG:27700, with Ordnance Survey's seven-parameter datum shift, which is good to about 5 m. */
const NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
    '+towgs84=446.448,-125.157,542.06,0.1502,0.247,0.8421,-20.4894 +units=m',
  'WGS84',
);

export const GRID_EXTENT_M = { east: 700_000, north: 1_300_000 };

export const fromNationalGrid = (eastingM: number, northingM: number): LonLat =>
  NATIONAL_GRID.forward<LonLat>([eastingM, northingM]);
