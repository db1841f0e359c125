export * from './server';
export * from './traffic/trafficSource';
export * from './import/osm';
export * from './uk';
