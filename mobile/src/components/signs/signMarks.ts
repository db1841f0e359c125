import {
  limitFigures,
  type Hazard,
  type HazardKind,
  type RoadLimit,
  type RoadVerdict,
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

/** The sign behind a Restricted verdict. */
export const getVerdictSignFace = (verdict: RoadVerdict): SignFace =>
  signFace('limit' in verdict ? verdict.limit : undefined);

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
