export * from './elements';
export * from './openOsmFile';
export * from './source';
