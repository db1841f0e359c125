export * from './boxes';
export * from './cells';
export * from './coordinates';
export * from './measure';
export * from './polyline';
