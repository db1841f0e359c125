export { GraphBuilder, type GraphStats } from './build/GraphBuilder';
export { type Graph, GRAPH_FORMAT_VERSION, type GraphSections, openGraph } from './graph/graph';
export type * from './graph/input';
export type { GeometryForm } from './plan/path';
export { Planner, type PlanOptions } from './plan/Planner';
export { PlanRefusal } from './plan/refusal';
export { buildTrafficSnapshot, type TrafficRows, type TrafficSnapshot } from './traffic/snapshot';
