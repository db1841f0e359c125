import { toLatLon, type LonLat } from '@wide-berth/core';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../components/prompts/usePrompts';
import type { MapHandle } from '../services/map';
import { useStoreDispatch } from '../store/hooks';
import { startChosen } from '../store/slices/journey';
import { usePlanTo } from './usePlanTo';
import { MAX_PLACE_NAME_LENGTH, useSavePlace } from './useSavePlace';

/** Gives the handler for a long press on a map, which marks the spot and asks what it is for. */
export function useDroppedPin(map: RefObject<MapHandle | null>): (at: LonLat) => void {
  const { t } = useTranslation(['search', 'common']);
  const dispatch = useStoreDispatch();
  const { askText, showMenu } = usePrompts();
  const planTo = usePlanTo();
  const savePlace = useSavePlace();

  return async (at) => {
    const { lat, lon } = toLatLon(at);
    const address = `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
    const pin = { lat, lon, address, label: t('droppedPin') };
    const save = async (): Promise<void> => {
      const label = await askText({
        title: t('use.saved'),
        field: { label: t('placeName'), initial: '', maxLength: MAX_PLACE_NAME_LENGTH },
        confirmLabel: t('common:save'),
      });
      if (label !== null) savePlace({ ...pin, label }, 'saved');
    };
    map.current?.setOverlays({ droppedPin: at });
    await showMenu({
      title: `${pin.label} · ${address}`,
      items: [
        { label: t('use.destination'), icon: 'flag-outline', onPress: () => planTo(pin) },
        {
          label: t('use.start'),
          icon: 'radio-button-on',
          onPress: () => dispatch(startChosen(pin)),
        },
        { label: t('use.saved'), icon: 'bookmark-outline', onPress: save },
      ],
    });
    map.current?.setOverlays({ droppedPin: null });
  };
}
