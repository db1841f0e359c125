export * from './basemap';
export * from './geo';
export * from './guidance';
export * from './instructions';
export * from './model';
export * from './regions';
export * from './rules';
export * from './units';
