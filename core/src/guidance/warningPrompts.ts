import type { NearbyLimit, Step } from '../model';
import { type Guide, nextStepIndex } from './guide';
import type { Leads } from './leads';
import { type Prompt, sentence } from './prompt';
import { spokenDistance } from './spokenMeasures';
import { type RouteWarning, SAME_JUNCTION_M } from './warnings';
import { limitWords, type WarningWords, warningWords } from './warningWords';

/** Further than this beyond its last junction, a warning must say that the choice comes sooner. */
const WELL_BEYOND_M = 400;

function phrase({ what, figure, advice }: WarningWords, place: (what: string) => string): string {
  const warning = sentence(place(what) + (figure ? `, ${figure}` : ''));
  return advice ? `${warning} ${sentence(advice)}` : warning;
}

const stopAhead = (words: WarningWords): string =>
  phrase({ ...words, advice: 'stop when it is safe' }, (what) => `${what} ahead`);

/** Whether a step is the driver's last chance to keep away from what a warning is about. */
export const isLastChoice = (step: Step, { choiceM }: RouteWarning): boolean =>
  step.maneuverType !== 'arrive' &&
  choiceM >= step.atM - SAME_JUNCTION_M &&
  choiceM <= step.atM + (step.exitM ?? 0) + SAME_JUNCTION_M;

function announcement(guide: Guide, warning: RouteWarning, atM: number): string {
  const { fromM, toM, choiceM, severity } = warning;
  const words = warningWords(warning, toM - Math.max(fromM, atM));
  const step = guide.route.steps[nextStepIndex(guide, atM)];
  const choiceIsAhead = choiceM - atM > SAME_JUNCTION_M;
  const choiceIsTurn = step.atM > atM && isLastChoice(step, warning);
  const wellBeyond = fromM - choiceM > WELL_BEYOND_M;
  const junction = step.maneuverType.endsWith('roundabout') ? 'the roundabout' : 'this turn';

  const place = (what: string): string => {
    const addDistance = (distance: string): string =>
      words.hasLength ? `${distance}, ${what}` : `${what} ${distance}`;
    if (choiceIsTurn) {
      return wellBeyond
        ? addDistance(`${spokenDistance(fromM - choiceM)} after ${junction}`)
        : `${what} after ${junction}`;
    }
    if (fromM - atM > SAME_JUNCTION_M) return addDistance(`in ${spokenDistance(fromM - atM)}`);
    return words.hasLength ? what : `${what} ahead`;
  };

  const toChoice = spokenDistance(choiceM - atM);
  if (severity === 'stop') {
    const where = choiceIsTurn ? 'before the turn' : `at the junction in ${toChoice}`;
    const stop = choiceIsAhead ? `Stop ${where}.` : 'Stop when it is safe.';
    return `${phrase({ ...words, advice: 'your vehicle will not fit' }, place)} ${stop}`;
  }
  const lastTurning = choiceIsAhead && !choiceIsTurn && wellBeyond;
  return phrase(words, place) + (lastTurning ? ` The last turning is in ${toChoice}.` : '');
}

export interface WarningMemory {
  /** The first warning not yet given. */
  next: number;
  /** An impassable place that has been announced, and is repeated if the driver carries on. */
  unheeded: number | null;
}

export const NO_WARNINGS_GIVEN: WarningMemory = { next: 0, unheeded: null };

/** Each warning is given once, before the last junction at which the driver could act on it. */
export function warningPrompts(
  guide: Guide,
  memory: WarningMemory,
  atM: number,
  leads: Leads,
): [WarningMemory, Prompt[]] {
  const { warnings } = guide;
  const prompts: Prompt[] = [];
  let { next, unheeded } = memory;

  const obstacle = unheeded === null ? null : warnings[unheeded];
  if (obstacle && atM >= Math.max(obstacle.fromM - leads.nearM, obstacle.choiceM - leads.nowM)) {
    const text = stopAhead(warningWords(obstacle, 0));
    prompts.push({ kind: 'danger', topic: `stop ${unheeded}`, text, staleAtM: obstacle.toM });
    unheeded = null;
  }

  for (; next < warnings.length && warnings[next].choiceM - atM <= leads.nearM; next++) {
    const warning = warnings[next];
    const staleAtM = warning.toM + SAME_JUNCTION_M;
    if (!warning.spoken || staleAtM < atM) continue;
    if (warning.severity === 'stop' && warning.fromM - atM > 2 * leads.nowM) unheeded ??= next;
    prompts.push({
      // As a turn, "stop" follows the turn that it refers to, and nothing can cut it short.
      kind: warning.severity === 'stop' ? 'turn' : 'warning',
      topic: `warning ${next}`,
      text: announcement(guide, warning, atM),
      staleAtM,
    });
  }
  return [{ next, unheeded }, prompts];
}

export const wrongTurnPrompt = ({ osmWayId, limit }: NearbyLimit): Prompt => ({
  kind: 'danger',
  topic: `wrong turn ${osmWayId}`,
  text: stopAhead(limitWords(limit)),
});
