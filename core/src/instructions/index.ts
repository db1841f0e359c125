export type { Maneuver, NamedRoad } from './phrases';
export * from './roadNumbers';
export * from './wording';
