import {
  formatMargin,
  formatMetres,
  spareUnder,
  type RoadFacts,
  type RoadVerdict,
  type Vehicle,
} from '@wide-berth/core';
import { t } from 'i18next';

import { spaced } from './roadNames';
import { banName, banPlate, clearance, limitName, signPlate, vehicleSizeAgainst } from './signs';

export interface Wording {
  title: string;
  detail: string;
}

/** A verdict's reason in plain words. A null verdict is a ferry. */
export function verdictWording(
  verdict: RoadVerdict | null,
  road: RoadFacts,
  vehicle: Vehicle,
): Wording {
  if (!verdict) return t('roads:verdict.ferry', { returnObjects: true });
  const unmarked = road.unmarked && t('roads:verdict.unmarked');

  switch (verdict.reason) {
    case 'over_limit': {
      const { limit } = verdict;
      const excess = t('roads:verdict.over_limit.detail', {
        size: vehicleSizeAgainst(limit, vehicle),
        over: clearance(limit, vehicle),
      });
      return {
        title: limitName(limit),
        detail: spaced(excess, signPlate({ ...limit, at: undefined })),
      };
    }
    case 'banned':
      return {
        title: banName(verdict.ban),
        detail: banPlate(verdict.ban) || t('roads:verdict.banned.detail'),
      };
    case 'single_track':
      return {
        title: t('roads:verdict.single_track.title'),
        detail: t(`roads:verdict.single_track.${verdict.evidence}`),
      };
    case 'width_not_mapped':
      return {
        title: t('roads:verdict.width_not_mapped.title'),
        detail: spaced(
          t(`roads:verdict.width_not_mapped.${road.builtUp ? 'street' : 'lane'}`),
          unmarked,
        ),
      };
    case 'main_road':
      return {
        title: t('roads:verdict.main_road.title'),
        detail: unmarked ?? t('roads:verdict.main_road.detail'),
      };
    case 'width_limit_only': {
      const spare = spareUnder({ dimension: 'width', value: verdict.maxWidthM }, vehicle);
      const margin = formatMargin('width', spare, 'metric');
      return {
        title: t(`roads:verdict.width_limit_only.${spare < 0 ? 'notBinding' : 'title'}`, {
          margin,
        }),
        detail: t('roads:verdict.width_limit_only.detail'),
      };
    }
    default: {
      const abreast = verdict.reason === 'narrow_one_way' ? 1 : 2;
      return {
        title: t(`roads:verdict.${verdict.reason}.title`),
        detail: t(`roads:verdict.${verdict.reason}.detail`, {
          road: formatMetres(verdict.widthM, 'down'),
          vehicle: formatMetres(vehicle.widthM, 'up'),
          margin: formatMargin('width', verdict.widthM - abreast * vehicle.widthM, 'metric'),
        }),
      };
    }
  }
}
