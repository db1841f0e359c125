import type { Step, TurnDirection } from '../model';

/** What the words of a step are made from. */
export type Maneuver = Omit<Step, 'instruction' | 'distanceM' | 'atM' | 'lat' | 'lon'>;

export type NamedRoad = Pick<Maneuver, 'roadName' | 'roadRef'>;

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth'.split(' ');

const COMPASS_POINTS = 'north north-east east south-east south south-west west north-west'.split(
  ' ',
);

const TURNS: Record<TurnDirection, string> = {
  straight: 'go straight on',
  slight_left: 'bear left',
  left: 'turn left',
  sharp_left: 'turn sharp left',
  slight_right: 'bear right',
  right: 'turn right',
  sharp_right: 'turn sharp right',
  uturn: 'make a U-turn',
};

/** More than this cannot be taken in at a glance. */
const MAX_DESTINATIONS = 2;

function sideOf(turn: TurnDirection | undefined): 'left' | 'right' | null {
  if (turn?.endsWith('left')) return 'left';
  return turn?.endsWith('right') ? 'right' : null;
}

/** Direction signs give a road's number, so the number wins over the street's name. */
export const roadPhrase = ({ roadName, roadRef }: NamedRoad): string | null =>
  roadRef ? `the ${roadRef}` : roadName;

function exitPhrase(exit: number | undefined): string {
  if (exit === undefined) return 'leave the roundabout';
  const ordinal = ORDINALS[exit - 1];
  return ordinal ? `take the ${ordinal} exit` : `take exit ${exit}`;
}

/** Where a step happens, as the start of its sentence. Often nothing. */
export function placePhrase({ maneuverType, exit, throughMiddle, junctionRef }: Maneuver): string {
  if (maneuverType === 'roundabout') return exit || throughMiddle ? 'at the roundabout, ' : '';
  if (maneuverType === 'mini_roundabout') return 'at the mini-roundabout, ';
  if (maneuverType === 'end_of_road') return 'at the end of the road, ';
  return junctionRef ? `at junction ${junctionRef}, ` : '';
}

/** What to do, with a lower-case start so that it can follow a place or a distance. */
export function actionPhrase(step: Maneuver): string {
  const road = roadPhrase(step);
  const side = sideOf(step.turn);
  const turn = TURNS[step.turn ?? 'straight'];
  const towards = step.towards?.length
    ? ` towards ${step.towards
        .slice(0, MAX_DESTINATIONS)
        .join(' and ')
        .replace(/\bThe /g, 'the ')}`
    : '';
  const target = (preposition: string): string => (road ? ` ${preposition} ${road}` : '') + towards;
  const ahead = step.turn === 'straight' && step.maneuverType !== 'roundabout';
  const onto = target(step.staysOnRoad ? 'to stay on' : ahead ? 'along' : 'onto');

  switch (step.maneuverType) {
    case 'depart':
      return step.headingDeg === undefined
        ? `set off${target('along')}`
        : `head ${COMPASS_POINTS[Math.round(step.headingDeg / 45) % 8]}${target('on')}`;
    case 'turn':
    case 'end_of_road':
      return turn + onto;
    case 'fork':
      return `keep ${side ?? 'straight on'}${target(step.staysOnRoad ? 'to stay on' : 'for')}`;
    case 'slip_on':
      return `take the slip road${side ? ` on the ${side}` : ''}${target('onto')}`;
    case 'slip_off':
      return `take the exit${side ? ` on the ${side}` : ''}${target('for')}`;
    case 'merge':
      return `join ${road ?? 'the main carriageway'}${towards}`;
    case 'roundabout':
      return (step.throughMiddle ? `${turn} through the middle` : exitPhrase(step.exit)) + onto;
    case 'mini_roundabout':
      return turn + (step.staysOnRoad ? towards : onto);
    case 'uturn':
      return step.turnRound ? 'turn round where it is safe' : `make a U-turn${onto}`;
    case 'ferry_board':
      return step.roadName ? `board the ferry, ${step.roadName}` : 'board the ferry';
    case 'ferry_leave':
      return `leave the ferry${target('and follow')}`;
    case 'arrive':
      return side ? `your destination is on the ${side}` : 'you will reach your destination';
  }
}
