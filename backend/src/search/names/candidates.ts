import { type LonLat, rulerAt } from '@wide-berth/core';
import { sql } from 'kysely';

import {
  NEARBY_ZOOMS,
  type PlaceRow,
  squareScopes,
  term,
  TIER_RATIO,
  tierScope,
  TOP_TIER,
} from '../gazetteer';
import { placeColumns, type PlaceIndex } from '../placeIndex';
import type { Probe } from './probes';

const ROWS_PER_PROBE = 40;
/** Roughly how many index entries one look-up may walk before it is held to a higher tier. */
const ENTRY_BUDGET = 12_000;
/** `share` is the most of the UK's places that such a circle holds, which is around London. */
const CIRCLES = [
  { zoom: NEARBY_ZOOMS.local, radiusM: 5_000, share: 1 / 30 },
  { zoom: NEARBY_ZOOMS.regional, radiusM: 30_000, share: 1 / 5 },
];

const anyTerm = (terms: string[]): string => `(${terms.map((text) => `'${text}'`).join('|')})`;

const tierOf = ({ breadth }: Probe): number =>
  Math.min(
    TOP_TIER,
    Math.max(0, Math.ceil(Math.log(breadth / ENTRY_BUDGET) / Math.log(TIER_RATIO))),
  );

const within = (probe: Probe, scopes: string[]): Probe => ({
  ...probe,
  groups: [
    ...probe.groups,
    [
      ...new Set(
        scopes.flatMap((scope) => probe.starts.map((start) => term.inScope(scope, start))),
      ),
    ],
  ],
});

function queryOf(probe: Probe): string {
  const tier = tierOf(probe);
  return (tier > 0 ? within(probe, [tierScope(tier)]) : probe).groups.map(anyTerm).join('&');
}

/** Each row says which probe found it. */
async function lookUp(
  index: PlaceIndex,
  probes: Probe[],
): Promise<(PlaceRow & { probe: number })[]> {
  if (probes.length === 0) return [];
  return index.rows(sql`
    SELECT position::integer - 1 AS probe, ${placeColumns}
    FROM unnest(${probes.map(queryOf)}::tsquery[]) WITH ORDINALITY AS probes (wanted, position),
      ${index.table('top_places')}(wanted, ${ROWS_PER_PROBE})`);
}

const distinct = (places: PlaceRow[]): PlaceRow[] => [
  ...new Map(places.map((place) => [place.id, place])).values(),
];

/** The most important matches of each probe and, where it has more, those around `near`. */
export async function findCandidates(
  index: PlaceIndex,
  probes: Probe[],
  near?: LonLat,
): Promise<PlaceRow[]> {
  const national = await lookUp(index, probes);
  if (!near) return distinct(national);
  const nearby = probes
    .filter(
      (probe, i) =>
        tierOf(probe) > 0 || national.filter((row) => row.probe === i).length === ROWS_PER_PROBE,
    )
    .flatMap((probe) =>
      CIRCLES.map(({ zoom, radiusM, share }) => ({
        ...within(probe, squareScopes(rulerAt(near[1]).bufferPoint(near, radiusM), zoom)),
        breadth: probe.breadth * share,
      })),
    );
  return distinct([...national, ...(await lookUp(index, nearby))]);
}
