import type { VehicleKind } from '@wide-berth/core';

/** Side views face left, on a sheet 120 wide with the road at this depth. */
export const GROUND_Y = 50;
export const WHEEL_RADIUS = 5;

export interface Outline {
  body: string;
  glass: string;
  /** Lines: roof gear, tow bars and trim. */
  fittings: string;
  wheels: number[];
  left: number;
  right: number;
  /** The top of the body, and of whatever stands on it. */
  roof: number;
  top: number;
  /** As seen from the front. */
  breadth: number;
}

export const OUTLINES: Record<VehicleKind, Outline> = {
  car: {
    body: 'M26 45q-2 0-2-2v-4q0-4 4-4.6l12-2 8-7q2-1.4 5-1.4h26q4 0 6 2l7 7q4 1 4 5v5q0 2-2 2z',
    glass: 'M46 33l6-6h12v6zM67 27h13l6 6H67z',
    fittings: 'M56 21.5h22M60 21.5v2M74 21.5v2',
    wheels: [38, 82],
    left: 24,
    right: 96,
    roof: 24,
    top: 21,
    breadth: 26,
  },
  car_caravan: {
    body: 'M5 45q-2 0-2-2v-3q0-3 3-3.6l8-1.6 6-6q1.5-1.3 4-1.3h20q3 0 4 2l3 7v6.5q0 2-2 2zM64 45q-4 0-4-5 0-14 4-21 2-4 8-4h39q6 0 6 6v21q0 3-3 3z',
    glass: 'M19 35l5-5h8v5zM34.5 30H44l2.5 5h-12zM67 22h14v9H65zM101 22h11v9h-11zM86 22h9v14h-9z',
    fittings: 'M51 42.5h9M82 13h12',
    wheels: [13, 41, 91],
    left: 3,
    right: 117,
    roof: 15,
    top: 12,
    breadth: 32,
  },
  motorhome: {
    body: 'M17 45q-2 0-2-2v-5q0-3 3-4l6-2 7-10h-6q-3 0-2-3 2-7 11-7h67q4 0 4 4v26q0 3-3 3z',
    glass: 'M28 32l5.5-8H41v8zM50 20h17v10H50zM88 20h12v8H88zM72 20h9v17h-9z',
    fittings: 'M56 10h12M88 12V7M84 7h8',
    wheels: [29, 86],
    left: 15,
    right: 105,
    roof: 12,
    top: 6.5,
    breadth: 32,
  },
  van: {
    body: 'M21 45q-2 0-2-2v-5q0-3 3-4l7-2.5 8-12q1.5-2.5 5-2.5h55q4 0 4 4v22q0 2-2 2z',
    glass: 'M33 31l7-10h10v10zM56 35h6v1.5h-6z',
    fittings: 'M48 14h48M54 14v3M90 14v3',
    wheels: [33, 84],
    left: 19,
    right: 101,
    roof: 17,
    top: 13.5,
    breadth: 28,
  },
  hgv: {
    body: 'M5 45q-2 0-2-2V22q0-5 3-7 8-7 20-7v32h20v5zM30 6h85q2 0 2 2v30H29V7z',
    glass: 'M5.5 20H18v9H5.5zM36 28h75v2H36z',
    fittings: 'M60 38v6M78 40h38',
    wheels: [14, 39, 84, 95, 106],
    left: 3,
    right: 117,
    roof: 6,
    top: 6,
    breadth: 34,
  },
};
