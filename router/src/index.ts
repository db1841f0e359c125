export type * from './graph/input';
export type { GeometryForm } from './plan/path';
export { PlanRefusal } from './plan/refusal';
