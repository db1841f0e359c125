import type { Maneuver, TurnDirection } from '@wide-berth/core';

/** Drawn in a 48-unit square, entered from the bottom. */
export interface ArrowDrawing {
  /** The roads not taken. */
  ghost?: string;
  shaft: string;
  head: string;
  /** The middle of a roundabout. */
  island?: Point;
}

type Point = readonly [x: number, y: number];

const RING_RADIUS = 10.5;
const TURN_ANGLES: Record<TurnDirection, number> = {
  straight: 0,
  slight_left: -45,
  left: -90,
  sharp_left: -135,
  slight_right: 45,
  right: 90,
  sharp_right: 135,
  uturn: 180,
};

function toward([x, y]: Point, degrees: number, length: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + Math.sin(radians) * length, y - Math.cos(radians) * length];
}

const xy = ([x, y]: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

const headAt = (base: Point, degrees: number, size = 8): string =>
  `M${xy(toward(base, degrees - 90, size * 0.85))}L${xy(toward(base, degrees, size))}L${xy(toward(base, degrees + 90, size * 0.85))}Z`;

/** Straight up from the bottom edge, then round a corner and away at an angle. */
function bend(corner: Point, degrees: number, length: number): ArrowDrawing {
  const end = toward(corner, degrees, length);
  const easing = Math.abs(degrees) > 90 ? 14 : 9;
  return {
    shaft: `M${corner[0]} 44V${corner[1] + easing}Q${xy(corner)} ${xy(toward(corner, degrees, easing))}L${xy(end)}`,
    head: headAt(end, degrees),
  };
}

function turnArrow(turn: TurnDirection): ArrowDrawing {
  const degrees = TURN_ANGLES[turn];
  const side = Math.sign(degrees);
  switch (Math.abs(degrees)) {
    case 0:
      return bend([24, 24], 0, 11);
    case 45:
      return bend([24 - side * 8, 27], degrees, 18);
    case 90:
      return bend([24 - side * 13, 16], degrees, 22);
    case 135:
      return bend([24 - side * 13, 3], degrees, 30);
    default:
      // Traffic keeps left, so a U-turn goes round to the right.
      return { shaft: 'M12 44V18a11 11 0 0 1 22 0V31', head: headAt([34, 31], 180) };
  }
}

/** All the ways on from one lane share a stem. */
export const laneArrow = (turn: TurnDirection): ArrowDrawing =>
  [45, 90].includes(Math.abs(TURN_ANGLES[turn]))
    ? bend([24, 26], TURN_ANGLES[turn], 14)
    : turnArrow(turn);

function roundabout(exitDeg: number): ArrowDrawing {
  // An exit right beside the entry would be drawn on top of it.
  const degrees = Math.max(-120, Math.min(130, exitDeg));
  const island = toward([24, 24], degrees, Math.abs(degrees) > 100 ? -3 : -4);
  const [entry, top, exit] = [180, 0, degrees].map((at) => xy(toward(island, at, RING_RADIUS)));
  const end = toward(island, degrees, RING_RADIUS + 8.5);
  const arc = `A${RING_RADIUS} ${RING_RADIUS} 0`;
  return {
    ghost: `M${entry}${arc} 0 1 ${top}${arc} 0 1 ${entry}`,
    shaft: `M${island[0].toFixed(1)} 45L${entry}${arc} ${degrees > 0 ? 1 : 0} 1 ${exit}L${xy(end)}`,
    head: headAt(end, degrees, 7),
    island,
  };
}

export function maneuverArrow({
  maneuverType,
  turn = 'straight',
  exitAngleDeg,
  throughMiddle,
}: Maneuver): ArrowDrawing {
  const side = Math.sign(TURN_ANGLES[turn]);
  const branch = side < 0 ? 'slight_left' : 'slight_right';
  switch (maneuverType) {
    case 'roundabout':
    case 'mini_roundabout':
      return throughMiddle
        ? { ...turnArrow(turn), ghost: roundabout(0).ghost }
        : roundabout(exitAngleDeg ?? TURN_ANGLES[turn]);
    case 'uturn':
      return turnArrow('uturn');
    case 'end_of_road':
      return side
        ? { ...bend([24 - side * 4, 15], side * 90, 17), ghost: 'M6 15H42' }
        : turnArrow(turn);
    case 'fork':
      return side
        ? { ...bend([24, 29], side * 35, 19), ghost: bend([24, 29], side * -35, 24).shaft }
        : turnArrow(turn);
    case 'slip_on':
    case 'slip_off':
      return side ? { ...turnArrow(branch), ghost: `M${24 - side * 8} 44V5` } : turnArrow(turn);
    case 'merge': {
      const [from, to] = side < 0 ? [36, 20] : [12, 28];
      return {
        ghost: `M${to} 44V16`,
        shaft: `M${from} 44C${from} 30 ${to} 32 ${to} 18V13`,
        head: headAt([to, 13], 0),
      };
    }
    default:
      return turnArrow(turn);
  }
}
