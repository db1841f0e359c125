export { placeAlong } from './arcShape';
export * from './roadside';
export { continuesRun } from './segments';
export * from './writePlan';
