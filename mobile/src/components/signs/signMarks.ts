import {
  limitFigures,
  offsetsAlong,
  rulerAt,
  type Hazard,
  type HazardKind,
  type LonLat,
  type RoadLimit,
} from '@wide-berth/core';

import type { HazardMark, LimitSign } from '../../services/map';

export type SignFace = Pick<LimitSign, 'kind' | 'text'>;

/** What goes inside the red ring. With no limit it is a ban. */
export function signFace(limit?: RoadLimit): SignFace {
  if (!limit) return { kind: 'ban', text: '' };
  const { dimension: kind, value } = limit;
  const text = value === null ? '?' : limitFigures({ ...limit, value }).asSigned;
  return { kind, text: text.replace(' ', '') };
}

export const middleOf = (line: LonLat[]): LonLat =>
  rulerAt(line[0][1]).along(line, offsetsAlong(line)[line.length - 1] / 2);

const HAZARD_SYMBOLS: Partial<Record<HazardKind, HazardMark['symbol']>> = {
  ford: 'water',
  tidal: 'water',
  steep: 'steep',
  hairpin: 'bend',
  low_unknown: 'bridge',
  unmeasured_bridge: 'bridge',
};

export function hazardSymbol(hazard: Hazard): HazardMark['symbol'] {
  if (hazard.kind === 'tight_fit') return hazard.dimension === 'height' ? 'bridge' : 'narrows';
  return HAZARD_SYMBOLS[hazard.kind] ?? 'other';
}
