export { type EnrouteRequest, enrouteRequest } from './driving';
export { selectIsGuiding } from './selectors';
