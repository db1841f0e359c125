import { distanceM, type LatLon, type LonLat, toLonLat } from '@wide-berth/core';

import { nationAt } from '../../uk';

export interface Settlement extends LatLon {
  name: string;
  rank: 'town' | 'village' | 'suburb';
  /** Roughly how far its streets spread. */
  reachM: number;
  county: string | null;
}

export const FURTHEST_TOWN_M = 25_000;
export const FURTHEST_VILLAGE_M = 8_000;
/** Boundaries are not mapped, so a place a little beyond a settlement's reach still belongs to it. */
const OUTSKIRTS = 1.3;
const NEIGHBOURING = 4;

const NATION_NAMES = {
  england: 'England',
  scotland: 'Scotland',
  wales: 'Wales',
  northern_ireland: 'Northern Ireland',
};

export function nationNameAt(point: LonLat): string {
  const nation = nationAt(point);
  return nation ? NATION_NAMES[nation] : 'United Kingdom';
}

export interface Locality<Near> {
  /** Such as `['Wing', 'near Uppingham']`. Empty where no settlement is mapped. */
  parts: string[];
  /** Every settlement that someone might say the point is in, the likeliest first. */
  claimants: Near[];
}

export function localityOf<Near extends Settlement>(point: LonLat, nearby: Near[]): Locality<Near> {
  const ranked = nearby
    .map((settlement) => {
      const offsetM = distanceM(point, toLonLat(settlement));
      return { settlement, offsetM, reaches: offsetM / settlement.reachM };
    })
    .sort((a, b) => a.reaches - b.reaches);
  const towns = ranked.filter(({ settlement }) => settlement.rank === 'town').slice(0, 2);
  const within = ranked.filter(({ reaches }) => reaches <= OUTSKIRTS);
  const [closest] = ranked;
  const town = towns.at(0);
  // The town centre belongs to no suburb.
  const suburb = within.find(
    ({ settlement, offsetM }) =>
      settlement.rank === 'suburb' && offsetM < (town?.offsetM ?? Infinity),
  );

  const local = closest?.settlement.rank === 'village' ? closest : suburb;
  const inTown = town && (local ? local === suburb : within.includes(town));
  const parts = [];
  if (local) parts.push(`${within.includes(local) ? '' : 'near '}${local.settlement.name}`);
  if (town && (!local || within.includes(local))) {
    parts.push(`${inTown ? '' : 'near '}${town.settlement.name}`);
  }
  const neighbours = ranked.filter(({ reaches }) => reaches <= NEIGHBOURING).slice(0, 4);
  const claimants = new Set([local, ...towns, ...neighbours]);
  return { parts, claimants: [...claimants].flatMap((claimant) => claimant?.settlement ?? []) };
}

/** Joins the parts of an address, without blanks or repeats. */
export function addressOf(parts: (string | null | undefined)[]): string {
  const named = parts.filter((part) => part && !parts.includes(`near ${part}`));
  const address = [...new Set(named)].join(', ');
  return address.replace(/^near /, 'Near ');
}
