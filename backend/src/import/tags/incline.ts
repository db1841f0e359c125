import type { RoadFeature } from '@wide-berth/core';

import type { Tags } from '../osm/elements';
import { listOf } from './values';

/** About 1 in 8, the steepest hill start that a car's towing limit allows for. */
const STEEP_FROM_PERCENT = 12;
const STEEPEST_ROAD_PERCENT = 45;
const SLOPE = /^[-+]?(\d+(?:\.\d+)?)\s*(%|°)?$/;
const ONE_IN = /^[-+]?1\s*(?::|in|\/)\s*(\d+(?:\.\d+)?)$/i;

/** A gradient in per cent, up or down, from `20%`, `7°` or `1:5`. */
function readGradientPercent(text: string): number | null {
  const [, run] = ONE_IN.exec(text) ?? [];
  if (run) return Math.round(100 / Number(run));
  const [, figure, unit] = SLOPE.exec(text) ?? [];
  if (!figure) return null;
  return Math.round(unit === '°' ? Math.tan((Number(figure) * Math.PI) / 180) * 100 : +figure);
}

export function readSteep({ incline }: Tags): RoadFeature | null {
  if (incline === undefined) return null;
  const percent = Math.max(...listOf(incline).map((item) => readGradientPercent(item) ?? 0));
  if (percent > STEEPEST_ROAD_PERCENT || /steep/i.test(incline)) return { kind: 'steep' };
  return percent >= STEEP_FROM_PERCENT ? { kind: 'steep', percent } : null;
}
