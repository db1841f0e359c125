export * from './server';
export * from './traffic/trafficSource';
