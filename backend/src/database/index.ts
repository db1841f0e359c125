export * from './cells';
export * from './connection';
export * from './copy';
export * from './graphStore';
export * from './mapSchema';
export * from './mapVersions';
export * from './migrate';
export * from './tables';
