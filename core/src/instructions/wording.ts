import { actionPhrase, type Maneuver, type NamedRoad, placePhrase, roadPhrase } from './phrases';
import { sayRoadNumbers } from './roadNumbers';

export interface SpeechOptions {
  /** Leaves out roads and destinations, for a prompt that is chained on or repeated. */
  brief?: boolean;
  /** Leaves out "At the roundabout", for a driver who is already there. */
  atJunction?: boolean;
}

function asSentence(step: Maneuver, clause: string): string {
  const arrivesAhead = step.maneuverType === 'arrive' && (step.turn ?? 'straight') === 'straight';
  return arrivesAhead ? 'Arrive at your destination' : clause[0].toUpperCase() + clause.slice(1);
}

/** For the screen. A street corner shows the name and not the number, so a turn gives both. */
export function writtenInstruction(step: Maneuver): string {
  const { maneuverType, roadRef, roadName, towards } = step;
  const isCorner = maneuverType === 'turn' || maneuverType === 'end_of_road';
  const street = isCorner && roadRef && roadName && !towards ? ` (${roadName})` : '';
  return asSentence(step, placePhrase(step) + actionPhrase(step)) + street;
}

/** To follow "In half a mile," or "then": "turn left onto the A three oh three". */
export function spokenClause(step: Maneuver, { brief, atJunction }: SpeechOptions = {}): string {
  const bare = { ...step, roadName: null, roadRef: undefined, towards: undefined };
  return sayRoadNumbers((atJunction ? '' : placePhrase(step)) + actionPhrase(brief ? bare : step));
}

/** To be said alone: "Turn left onto the A three oh three". */
export const spokenInstruction = (step: Maneuver, options?: SpeechOptions): string =>
  asSentence(step, spokenClause(step, options));

/** "the A thirty" or "Mill Lane". Null for a road with neither number nor name. */
export function spokenRoad(road: NamedRoad): string | null {
  const phrase = roadPhrase(road);
  return phrase && sayRoadNumbers(phrase);
}
