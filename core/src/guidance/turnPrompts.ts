import { spokenClause, spokenRoad } from '../instructions';
import type { Step } from '../model';
import { METRES_PER_MILE } from '../units';
import { type Guide, nextStepIndex, segmentAt } from './guide';
import type { Leads } from './leads';
import { type Prompt, sentence } from './prompt';
import { spokenDistance } from './spokenMeasures';
import { isLastChoice } from './warningPrompts';

/** What can be said of one step, in order. Each is said at most once, and any may be left out. */
const STAGES = ['follow', 'far', 'near', 'now', 'exit'] as const;
type Stage = (typeof STAGES)[number];

/** A second turn this close is told with the first. */
export const CLOSE_TURN_M = 150;
const CLOSE_TURN_S = 10;
const MIN_PAUSE_S = 7;
/** On a roundabout this long it is easy to lose count of the exits. */
const LARGE_ROUNDABOUT_M = 120;
export const EXIT_LEAD_M = 40;
const FOLLOW_MIN_M = 1.25 * METRES_PER_MILE;
/** Taken at speed, and may need a change of lane. */
const FAR_NOTICE_TYPES = new Set<Step['maneuverType']>(['slip_off', 'fork']);

export interface TurnMemory {
  step: number;
  stage: Stage;
  /** The driver has already heard this step in full. */
  told: boolean;
}

export const NOTHING_TOLD: TurnMemory = { step: -1, stage: 'follow', told: false };

export const gapToNextM = (step: Step, next: Step): number =>
  next.atM - step.atM - (step.exitM ?? 0);

function stageAt(step: Step, aheadM: number, leads: Leads): Stage {
  const { exitM = 0 } = step;
  const isLarge = step.exit !== undefined && exitM >= LARGE_ROUNDABOUT_M;
  if (isLarge && aheadM + exitM <= EXIT_LEAD_M) return 'exit';
  if (aheadM <= leads.nowM) return 'now';
  if (aheadM <= leads.nearM) return 'near';
  return aheadM <= leads.farM ? 'far' : 'follow';
}

/** "Use the left lane", when only the lanes on one side will do. */
function laneAdvice({ lanes = [], maneuverType, turn }: Step): string {
  const pattern = lanes.map(({ use }) => (use ? 'y' : 'n')).join('');
  const side = /^y+n+$/.test(pattern) ? 'left' : /^n+y+$/.test(pattern) ? 'right' : null;
  const noun = ['lane', 'two lanes', 'three lanes'][lanes.filter(({ use }) => use).length - 1];
  if (pattern === 'nyn') return ' Use the middle lane.';
  // "Keep left. Use the right lanes" would only confuse, whichever of them the map has wrong.
  if (maneuverType === 'fork' && side && !turn?.endsWith(side)) return '';
  return side && noun ? ` Use the ${side} ${noun}.` : '';
}

const isCloseBehind = (step: Step, next: Step, { paceMps }: Leads): boolean =>
  gapToNextM(step, next) <= Math.max(CLOSE_TURN_M, paceMps * CLOSE_TURN_S);

export const getChainedClause = (step: Step): string =>
  spokenClause(step, { brief: true, atJunction: step.maneuverType === 'end_of_road' });

function thenClause(step: Step, next: Step | undefined, leads: Leads): string {
  if (!next || !isCloseBehind(step, next, leads)) return '';
  const clause = getChainedClause(next);
  if (next.maneuverType === step.maneuverType && clause.startsWith('at the ')) {
    return `, then ${clause.replace('at the ', 'at the next ')}`;
  }
  return `, then ${clause}${clause === getChainedClause(step) ? ' again' : ''}`;
}

function wordsFor(
  guide: Guide,
  { step: index, stage, told }: TurnMemory,
  aheadM: number,
  leads: Leads,
): string | null {
  const [before, step, next] = guide.route.steps.slice(index - 1, index + 2);
  const distance = spokenDistance(aheadM);
  const then = thenClause(step, next, leads);
  // There is nothing to get ready for on a slip road that only merges, or out at sea.
  const needsNotice = step.maneuverType !== 'merge' && step.maneuverType !== 'ferry_leave';

  switch (stage) {
    case 'exit':
      return sentence(`take this exit${then}`);
    case 'now':
      if (step.maneuverType === 'arrive') return null;
      return sentence(spokenClause(step, { brief: told }) + then);
    case 'near':
      if (index > 1 && isCloseBehind(before, step, leads)) return null;
      return needsNotice && aheadM - leads.nowM >= leads.paceMps * MIN_PAUSE_S
        ? `In ${distance}, ${spokenClause(step)}.${laneAdvice(step)}`
        : null;
    case 'far':
      return FAR_NOTICE_TYPES.has(step.maneuverType) && aheadM >= FOLLOW_MIN_M
        ? `In ${distance}, ${spokenClause(step)}.`
        : null;
    case 'follow': {
      if (!needsNotice || aheadM < FOLLOW_MIN_M) return null;
      // A number is given only if the road keeps it all the way.
      const [here, there] = [aheadM - CLOSE_TURN_M, CLOSE_TURN_M].map(
        (backM) => segmentAt(guide, step.atM - backM).ref,
      );
      const road = here === there ? spokenRoad({ roadName: null, roadRef: here }) : null;
      return `Follow ${road ?? 'the road'} for ${distance}.`;
    }
  }
}

/** What is due to be said of the route's steps at this point, and what has then been said. */
export function turnPrompts(
  guide: Guide,
  memory: TurnMemory,
  atM: number,
  leads: Leads,
): [TurnMemory, Prompt[]] {
  const { steps } = guide.route;
  const index = nextStepIndex(guide, atM);
  const step = steps[index];
  const aheadM = step.atM - atM;
  const isNew = index > memory.step;
  let stage = stageAt(step, aheadM, leads);
  // The two-mile notice is for a driver who has heard nothing for a good while.
  if (stage === 'far' && (isNew || steps[index - 1].distanceM < 2 * leads.farM)) stage = 'follow';
  const isLater = index === memory.step && STAGES.indexOf(stage) > STAGES.indexOf(memory.stage);
  if (!isNew && !isLater) return [memory, []];

  const due = { step: index, stage, told: !isNew && memory.told };
  const text = wordsFor(guide, due, aheadM, leads);
  if (isNew && stage === 'follow' && aheadM <= leads.farM) due.stage = 'far';
  // A driver who has been told to stop before a turn is not then told to take it.
  const isBarred =
    stage === 'now' &&
    guide.warnings.some((warning) => warning.severity === 'stop' && isLastChoice(step, warning));
  if (text === null || isBarred) return [due, []];
  const early = stage !== 'now' && stage !== 'exit';
  const prompt: Prompt = {
    kind: stage === 'follow' ? 'status' : 'turn',
    topic: `step ${index} ${stage}`,
    text,
    staleAtM: early ? atM + aheadM / 3 : guide.stepEndsM[index],
  };
  return [{ ...due, told: due.told || stage === 'near' }, [prompt]];
}
