import { spokenClause, spokenInstruction, spokenRoad } from '../instructions';
import type { Step } from '../model';
import type { Guide } from './guide';
import type { Prompt } from './prompt';
import { spokenDistance } from './spokenMeasures';
import { CLOSE_TURN_M, EXIT_LEAD_M, getChainedClause } from './turnPrompts';

/** Puts which way to set off in front of a trip's first prompts, in one breath with an immediate turn. */
export function withDeparture({ route }: Guide, prompts: readonly Prompt[]): Prompt[] {
  const [depart, firstTurn] = route.steps;
  const [first, ...rest] = prompts;
  const setOff = spokenInstruction(depart);
  if (first?.topic === 'step 1 now') {
    return [
      { ...first, text: `${setOff} and ${first.text[0].toLowerCase()}${first.text.slice(1)}` },
      ...rest,
    ];
  }
  const staleAtM = Math.min(CLOSE_TURN_M, depart.distanceM);
  // A first turn too close for an early prompt of its own is chained to the departure.
  const isChained = !first && depart.distanceM <= CLOSE_TURN_M;
  const text = `${setOff}${isChained ? `, then ${getChainedClause(firstTurn)}` : ''}.`;
  return [{ kind: 'turn', topic: 'depart', text, staleAtM }, ...prompts];
}

export function arrivalPrompt({ route }: Guide): Prompt {
  const last = route.steps[route.steps.length - 1];
  const hasSide = (last.turn ?? 'straight') !== 'straight';
  return {
    kind: 'turn',
    topic: 'arrived',
    text: hasSide
      ? `You have arrived. ${spokenInstruction(last)}.`
      : 'You have arrived at your destination.',
  };
}

export function joinPrompt({ route }: Guide): Prompt {
  const road = spokenRoad(route.steps[0]);
  return { kind: 'turn', topic: 'join', text: `Join the route${road ? ` on ${road}` : ''}.` };
}

export const REPEAT_TOPIC = 'repeat';

/** The next step again, as it stands now, for a driver who asks. */
export const repeatPrompt = (step: Step, aheadM: number): Prompt => ({
  kind: 'turn',
  topic: REPEAT_TOPIC,
  text:
    aheadM > EXIT_LEAD_M
      ? `In ${spokenDistance(aheadM)}, ${spokenClause(step)}.`
      : `${spokenInstruction(step)}.`,
});
