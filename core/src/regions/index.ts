export * from './archive';
export { type CellKind, REGION_FORMAT_VERSION, type RegionInfo } from './format';
export { type ByteSource, RegionArchiveError } from './head';
export * from './layout';
export * from './regionsAlong';
export * from './rules';
