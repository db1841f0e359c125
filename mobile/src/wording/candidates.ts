import {
  formatDuration,
  limitFigures,
  type RouteCandidate,
  type TightestPoints,
  type Trade,
  type Units,
} from '@wide-berth/core';
import { t } from 'i18next';

import { burdenInWords, minutesInWords } from './quantities';
import { dotted, roadName } from './roadNames';

const VIA_ROADS = 2;
const NOTICEABLE_DELAY_S = 30;

/** `9 minutes more avoids 3.1 miles of single track` */
export function tradeSentence(trade: Trade, units: Units): string {
  if (trade.kind === 'best') {
    const [burden, other] = trade.burdens.map((part) => burdenInWords(part, units));
    if (!burden) return t('routes:trade.clear');
    return other
      ? t('routes:trade.includesBoth', { burden, other })
      : t('routes:trade.includes', { burden });
  }
  const sentence = t(`routes:trade.${trade.kind}${trade.minutes > 0 ? '' : 'Level'}`, {
    time: minutesInWords(trade.minutes),
    burden: 'burden' in trade ? burdenInWords(trade.burden, units) : '',
  });
  return 'but' in trade && trade.but
    ? t('routes:trade.but', { sentence, burden: burdenInWords(trade.but, units) })
    : sentence;
}

/** The roads that carry most of a route, in driving order. */
export function viaRoads({ segments }: RouteCandidate): string | null {
  const metres = new Map<string, number>();
  for (const { ref, name, lengthM } of segments) {
    const road = ref ?? name;
    if (road) metres.set(road, (metres.get(road) ?? 0) + lengthM);
  }
  const longest = [...metres].sort((a, b) => b[1] - a[1]).slice(0, VIA_ROADS);
  const roads = [...metres.keys()].filter((road) => longest.some(([name]) => name === road));
  return roads.length > 0 ? t('routes:card.via', { roads: roads.join(', ') }) : null;
}

/** `Tightest mapped: height 9'9" · weight 7.5 t` */
export function describeTightestPoints({ height, width, weight, length }: TightestPoints): string {
  const phrases = [height, width, weight, length]
    .filter((point) => point !== undefined)
    .map(({ limit, source }) => {
      const phrase = t(`routes:card.tightest.${limit.dimension}`, {
        value: limitFigures(limit).asSigned,
      });
      return source === 'access' ? t('routes:card.tightest.forAccess', { phrase }) : phrase;
    });
  return phrases.length > 0
    ? t('routes:card.tightest.mapped', { points: dotted(...phrases) })
    : t('routes:card.tightest.notMapped');
}

export const isDelayed = ({ durationS, trafficDurationS }: RouteCandidate): boolean =>
  (trafficDurationS ?? 0) - durationS >= NOTICEABLE_DELAY_S;

export function trafficNote(route: RouteCandidate): string {
  if (route.trafficDurationS === null) return t('routes:card.noTraffic');
  const time = formatDuration(route.trafficDurationS - route.durationS);
  return isDelayed(route) ? t('routes:card.delay', { time }) : t('routes:card.noDelay');
}

export function excludedRoadsUsed(
  { segments }: RouteCandidate,
  excludeWayIds: string[],
): string | null {
  const excluded = new Set(excludeWayIds);
  const names = new Set(segments.filter(({ osmWayId }) => excluded.has(osmWayId)).map(roadName));
  return names.size > 0 ? t('routes:card.usesExcluded', { roads: [...names].join(', ') }) : null;
}

export const COUNTED_STATUSES = ['narrow', 'unknown', 'restricted'] as const;

type CountedStatus = (typeof COUNTED_STATUSES)[number];

/** `2 narrow, 1 unknown, 0 conflicts`, with a no-break space between each count and its word. */
export const formatRouteCounts = (
  route: RouteCandidate,
  statuses: readonly CountedStatus[] = COUNTED_STATUSES,
): string =>
  statuses
    .map((status) =>
      t(`routes:card.${status}`, { count: route[`${status}Count`] }).replace(' ', '\u00a0'),
    )
    .join(', ');

export const formatNonZeroCounts = (route: RouteCandidate): string =>
  formatRouteCounts(
    route,
    COUNTED_STATUSES.filter((status) => route[`${status}Count`] > 0),
  );
