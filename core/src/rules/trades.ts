import type { RouteCandidate } from '../model';
import { wholeMinutes } from '../units';
import { travelTimeS } from './candidates';
import { type Mileage, mileageOf } from './mileage';

export interface Burden {
  road: 'singleTrack' | 'narrow' | 'unknown';
  metres: number;
}

/** What choosing a candidate buys or costs. Minutes are those between the times on the cards. */
export type Trade =
  /** Against the quickest: it takes longer, and has less of the burden or more of it. */
  | { kind: 'avoids' | 'adds'; minutes: number; burden: Burden; but?: Burden }
  | { kind: 'slower'; minutes: number }
  /** The quickest, against the widest. */
  | { kind: 'quicker'; minutes: number; burden: Burden }
  /** Nothing quicker or wider is on offer. The burdens are what remains. */
  | { kind: 'best'; burdens: Burden[] };

export interface Standing {
  trade: Trade;
  /** Each label is given only where it tells the candidates apart. */
  quickest: boolean;
  fewestNarrowMiles: boolean;
}

/** Differences under this come from where ways were split, not from the roads. */
const NOTICEABLE_M = 10;
/** Narrow road is called single track when nearly all of it is. */
const MOSTLY = 0.8;
const NOTHING: Mileage = { clear: 0, narrow: 0, restricted: 0, unknown: 0, singleTrack: 0 };

/** The gravest way in which two mileages differ: positive where `a` has more. */
function difference(a: Mileage, b: Mileage, noticeableM = NOTICEABLE_M): Burden | null {
  const singleTrack = a.singleTrack - b.singleTrack;
  const narrow = a.narrow - b.narrow;
  const unknown = a.unknown - b.unknown;
  // Swapping a tight street for single track is never sold as a gain.
  const leads = Math.abs(singleTrack) >= MOSTLY * Math.abs(narrow) || singleTrack * narrow < 0;
  if (leads && Math.abs(singleTrack) > noticeableM) {
    return { road: 'singleTrack', metres: singleTrack };
  }
  if (Math.abs(narrow) > noticeableM) return { road: 'narrow', metres: narrow };
  return Math.abs(unknown) > noticeableM ? { road: 'unknown', metres: unknown } : null;
}

/** How each candidate stands against the others, in the order given. */
export function standingsOf(candidates: readonly RouteCandidate[]): Standing[] {
  const offers = candidates.map((route) => ({ ...mileageOf(route), timeS: travelTimeS(route) }));
  const [quickest] = [...offers].sort((a, b) => a.timeS - b.timeS);
  const [widest] = [...offers].sort(
    (a, b) => Math.round(a.narrow - b.narrow) || a.unknown - b.unknown,
  );

  const tradeOf = (offer: typeof quickest): Trade => {
    const rival = offer === quickest ? widest : quickest;
    const minutes = Math.abs(wholeMinutes(offer.timeS) - wholeMinutes(rival.timeS));
    const excess = difference(offer, rival);
    if (offer === quickest) {
      if (excess && excess.metres > 0) return { kind: 'quicker', minutes, burden: excess };
      const parts = [
        { ...offer, unknown: 0 },
        { ...NOTHING, unknown: offer.unknown },
      ];
      return { kind: 'best', burdens: parts.flatMap((part) => difference(part, NOTHING, 0) ?? []) };
    }
    if (!excess) return { kind: 'slower', minutes };
    const burden = { ...excess, metres: Math.abs(excess.metres) };
    if (excess.metres > 0) return { kind: 'adds', minutes, burden };
    // An unknown lane may be as narrow as the one avoided, so a longer one is no plain gain.
    const metres = offer.unknown - rival.unknown;
    const but: Burden | undefined =
      metres > burden.metres ? { road: 'unknown', metres } : undefined;
    return { kind: 'avoids', minutes, burden, but };
  };

  return offers.map((offer) => ({
    trade: tradeOf(offer),
    quickest: offer === quickest && offers.length > 1,
    fewestNarrowMiles:
      offer === widest && offers.some(({ narrow }) => narrow - offer.narrow > NOTICEABLE_M),
  }));
}
