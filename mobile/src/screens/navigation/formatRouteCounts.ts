import type { RouteCandidate } from '@wide-berth/core';
import { t } from 'i18next';

const COUNTED_STATUSES = ['narrow', 'unknown', 'restricted'] as const;

/** "2 narrow, 1 unknown, 0 conflicts", with a no-break space between each count and its word. */
export const formatRouteCounts = (route: RouteCandidate): string =>
  COUNTED_STATUSES.map((status) =>
    t(`routes:card.${status}`, { count: route[`${status}Count`] }).replace(' ', '\u00a0'),
  ).join(', ');
