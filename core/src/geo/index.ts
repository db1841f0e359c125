export * from './boxes';
export * from './boxSize';
export * from './cells';
export * from './coordinates';
export * from './measure';
export * from './polyline';
