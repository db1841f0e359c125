export type LonLat = [lon: number, lat: number];

export interface LatLon {
  lat: number;
  lon: number;
}

export type Bbox = [west: number, south: number, east: number, north: number];

export const UK_BBOX: Bbox = [-8.7, 49.8, 1.8, 60.9];

export const toLonLat = ({ lon, lat }: LatLon): LonLat => [lon, lat];

export const toLatLon = ([lon, lat]: LonLat): LatLon => ({ lat, lon });
