export type { CameraSite } from './cameras';
export * from './guidance';
export { type Guide, plannedTimeLeftS, prepareGuide } from './guide';
export {
  headingOnLine,
  type MeasuredLine,
  measureLine,
  measureRoute,
  partOfLine,
  pointOnLine,
  projectionsNear,
} from './measuredLine';
export { type GuidancePhase, OFF_ROUTE_M } from './progress';
export { type Prompt, PROMPT_KINDS, type PromptKind } from './prompt';
export * from './replanning';
export * from './spokenMeasures';
export * from './view';
export type { RouteWarning } from './warnings';
export { joinPrompt, REPEAT_TOPIC, repeatPrompt } from './turnPrompts';
