export type { CameraSite } from './cameras';
export * from './closures';
export * from './guidance';
export { getFreeFlowTimeLeftS, type Guide, plannedTimeLeftS, prepareGuide } from './guide';
export {
  headingOnLine,
  type MeasuredLine,
  measureLine,
  measureRoute,
  partOfLine,
  pointOnLine,
  projectionsNear,
} from './measuredLine';
export { OFF_ROUTE_M } from './offRouteTimer';
export type { GuidancePhase } from './progress';
export { type Prompt, PROMPT_KINDS, type PromptKind } from './prompt';
export * from './replanning';
export * from './spokenMeasures';
export * from './view';
export { REMOTE_M, type RouteWarning } from './warnings';
export { joinPrompt, REPEAT_TOPIC, repeatPrompt } from './tripPrompts';
