export { type Enforcement, joinCameras, readCamera, readEnforcement } from './cameras';
export { readOneWay } from './direction';
export { readName, readRoadNumbers } from './names';
export { readWay } from './readWay';
export { isRoad, readRoadClass } from './roadClass';
export { isRoadNode } from './roadNodes';
export { isTurnRestriction, readTurnRestriction } from './turnRestrictions';
export { isPresent, listOf } from './values';
