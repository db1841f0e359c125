import type { Units } from '../model';
import { METRES_PER_MILE, METRES_PER_YARD } from './exact';

export interface RoundedDistance {
  value: number;
  unit: 'yd' | 'mi' | 'm' | 'km';
}

const SCALES = {
  imperial: { small: 'yd', smallM: METRES_PER_YARD, upTo: 500, big: 'mi', bigM: METRES_PER_MILE },
  metric: { small: 'm', smallM: 1, upTo: 950, big: 'km', bigM: 1000 },
} as const;

/** A distance to the precision that a driver can use. Anything above zero stays above zero. */
export function roundDistance(metres: number, units: Units): RoundedDistance {
  const { small, smallM, upTo, big, bigM } = SCALES[units];
  const inSmall = metres / smallM;
  const step = inSmall < 300 ? 10 : 50;
  const value = metres > 0 ? Math.max(step, Math.round(inSmall / step) * step) : 0;
  if (value <= upTo) return { value, unit: small };
  const inBig = metres / bigM;
  return { value: inBig < 10 ? Math.round(inBig * 10) / 10 : Math.round(inBig), unit: big };
}

/** `250 yd`, `3.1 mi` or `68 km` */
export function formatDistance(metres: number, units: Units): string {
  const { value, unit } = roundDistance(metres, units);
  return `${value} ${unit}`;
}

/** Whole minutes, and never none: a short trip still takes a minute. */
export const wholeMinutes = (seconds: number): number => Math.max(1, Math.round(seconds / 60));

/** `9 min`, `2 h` or `1 h 5 min` */
export function formatDuration(seconds: number): string {
  const total = wholeMinutes(seconds);
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
