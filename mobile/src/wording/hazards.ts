import { formatMargin, formatMetres, type Hazard, type HazardKind } from '@wide-berth/core';
import { t } from 'i18next';

import { banName, limitName, unitsOn } from './signs';
import type { Wording } from './verdicts';

export function hazardWording(hazard: Hazard, roadWidthM: number | null): Wording {
  switch (hazard.kind) {
    case 'tight_fit': {
      const { dimension, spareM, limit } = hazard;
      const margin = formatMargin(dimension, spareM, limit ? unitsOn(limit) : 'metric');
      const width = formatMetres(roadWidthM ?? 0, 'down');
      return {
        title: t('roads:hazard.tight_fit', { margin }),
        detail: limit ? limitName(limit) : t('roads:hazard.roadWidth', { width }),
      };
    }
    case 'unreadable_limit': {
      const { dimension, signed } = hazard.limit;
      return {
        title: t('roads:hazard.unreadable_limit.title', { limit: t(`roads:limit.${dimension}`) }),
        detail: t('roads:hazard.unreadable_limit.detail', { signed }),
      };
    }
    case 'length_unchecked':
      return { title: limitName(hazard.limit), detail: t('roads:hazard.length_unchecked') };
    case 'access_only': {
      const sign = hazard.limit ? limitName(hazard.limit) : banName(hazard.ban ?? {});
      return {
        title: t('roads:hazard.access_only.title', { sign }),
        detail: t('roads:hazard.access_only.detail'),
      };
    }
    case 'steep':
      return {
        title: hazard.percent
          ? t('roads:hazard.steep.graded', { percent: Math.round(hazard.percent) })
          : t('roads:hazard.steep.title'),
        detail: t('roads:hazard.steep.detail'),
      };
    case 'advisory':
      return {
        title: t('roads:hazard.advisory.title', {
          group: t(`roads:group.${hazard.appliesTo ?? 'all'}`),
        }),
        detail: t('roads:hazard.advisory.detail'),
      };
    case 'unmeasured_bridge':
      return {
        title: t(`roads:hazard.unmeasured_bridge.${hazard.under}`),
        detail: t('roads:hazard.unmeasured_bridge.detail'),
      };
    default:
      return t(`roads:hazard.${hazard.kind}`, { returnObjects: true });
  }
}

/** One phrase per hazard kind, such as `one ford` or `2 hairpins`. */
export function describeHazardCounts(hazards: readonly Hazard[]): string[] {
  const counts = new Map<HazardKind, number>();
  for (const { kind } of hazards) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  return [...counts].map(([kind, count]) => t(`routes:hazardCount.${kind}`, { count }));
}
