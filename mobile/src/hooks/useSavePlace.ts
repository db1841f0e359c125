import type { Place } from '@wide-berth/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../services/toasts';
import { useStoreDispatch } from '../store/hooks';
import type { JourneyEnd } from '../store/slices/journey';
import { placeSaved } from '../store/slices/places';

export const MAX_PLACE_NAME_LENGTH = 60;

export function useSavePlace(): (spot: JourneyEnd, kind: Place['kind']) => void {
  const { t } = useTranslation('search');
  const dispatch = useStoreDispatch();
  return useCallback(
    ({ label, address, lat, lon }, kind) => {
      // Home and Work go by those names, so the spot's own name moves into the address.
      const naming =
        kind === 'saved'
          ? { label, address }
          : { label: t(`shortcut.${kind}`), address: [label, address].filter(Boolean).join(', ') };
      dispatch(placeSaved({ ...naming, kind, lat, lon }));
      showToast('success', t(`kept.${kind}`), label);
    },
    [dispatch, t],
  );
}
