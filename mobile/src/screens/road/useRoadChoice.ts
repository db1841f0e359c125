import { MAX_EXCLUDED_ROADS, MAX_INCLUDED_ROADS, type RoadSegment } from '@wide-berth/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toasts';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { roadAllowedAgain, roadAvoided } from '../../store/slices/avoidedRoads';
import { roadExcluded, roadIncluded, roadReleased } from '../../store/slices/journey';
import { pickRoad } from '../../wording/roadNames';

const ACTIONS = {
  included: { add: roadIncluded, remove: roadReleased },
  excluded: { add: roadExcluded, remove: roadReleased },
  avoided: { add: roadAvoided, remove: roadAllowedAgain },
};

type RoadList = keyof typeof ACTIONS;

interface RoadChoice {
  isIn(list: RoadList): boolean;
  toggle(list: RoadList): void;
}

/** Whether a road is included, excluded or avoided on every trip, and the way to change that. */
export function useRoadChoice(road: RoadSegment, onChanged: () => void): RoadChoice {
  const { t } = useTranslation('roads');
  const dispatch = useStoreDispatch();
  const { included, excluded } = useStoreValue((state) => state.journey);
  const avoided = useStoreValue((state) => state.avoidedRoads);

  const isIn = (list: RoadList): boolean =>
    ({ included, excluded, avoided })[list].some(({ osmWayId }) => osmWayId === road.osmWayId);

  const refusal = (list: RoadList): string | false =>
    list === 'included'
      ? included.length >= MAX_INCLUDED_ROADS &&
        t('detail.tooManyIncluded', { count: MAX_INCLUDED_ROADS })
      : excluded.length + avoided.length >= MAX_EXCLUDED_ROADS &&
        t('detail.tooManyExcluded', { count: MAX_EXCLUDED_ROADS });

  const toggle = (list: RoadList): void => {
    const picked = pickRoad(road);
    if (isIn(list)) {
      dispatch(ACTIONS[list].remove(road.osmWayId));
    } else {
      const tooMany = refusal(list);
      if (tooMany) return showToast('error', tooMany, t('detail.makeRoom'));
      dispatch(ACTIONS[list].add(picked));
      if (list === 'avoided') showToast('success', t('detail.nowAvoided'), picked.label);
    }
    onChanged();
  };

  return { isIn, toggle };
}
