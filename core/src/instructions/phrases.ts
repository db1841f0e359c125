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
  return `at the roundabout, take ${ordinal ? `the ${ordinal} exit` : `exit ${exit}`}`;
}

/** A step's words with a lower-case start, so that they can stand alone or follow a distance. */
export function clauseFor(step: Maneuver): string {
  const road = roadPhrase(step);
  const side = sideOf(step.turn);
  const turn = TURNS[step.turn ?? 'straight'];
  const towards = step.towards?.length
    ? ` towards ${step.towards.slice(0, MAX_DESTINATIONS).join(' and ')}`
    : '';
  const target = (preposition: string): string => (road ? ` ${preposition} ${road}` : '') + towards;
  const junction = step.junctionRef ? `at junction ${step.junctionRef}, ` : '';

  switch (step.maneuverType) {
    case 'depart':
      return step.headingDeg === undefined
        ? `set off${target('along')}`
        : `head ${COMPASS_POINTS[Math.round(step.headingDeg / 45) % 8]}${target('on')}`;
    case 'turn':
      return turn + target(step.staysOnRoad ? 'to stay on' : 'onto');
    case 'end_of_road':
      return `at the end of the road, ${turn}${target(step.staysOnRoad ? 'to stay on' : 'onto')}`;
    case 'fork':
      return `${junction}keep ${side ?? 'straight on'}${target(step.staysOnRoad ? 'to stay on' : 'for')}`;
    case 'slip_on':
      return `take the slip road${side ? ` on the ${side}` : ''}${target('onto')}`;
    case 'slip_off':
      return `${junction}take the exit${side ? ` on the ${side}` : ''}${target('for')}`;
    case 'merge':
      return `join ${road ?? 'the main carriageway'}${towards}`;
    case 'roundabout':
      return exitPhrase(step.exit) + target(step.staysOnRoad ? 'to stay on' : 'onto');
    case 'mini_roundabout':
      return `at the mini-roundabout, ${turn}${step.staysOnRoad ? towards : target('onto')}`;
    case 'uturn':
      return step.turnRound
        ? 'turn round where it is safe'
        : `make a U-turn${target(step.staysOnRoad ? 'to stay on' : 'onto')}`;
    case 'ferry_board':
      return step.roadName ? `board the ferry, ${step.roadName}` : 'board the ferry';
    case 'ferry_leave':
      return `leave the ferry${target('and follow')}`;
    case 'arrive':
      return side ? `your destination is on the ${side}` : 'you will reach your destination';
  }
}
