import { useFocusEffect } from '@react-navigation/native';
import { toLonLat, type Fix } from '@wide-berth/core';
import { useCallback, type RefObject } from 'react';

import type { MapHandle } from '../services/map';
import { useAppStore } from '../store/hooks';
import { selectFix } from '../store/slices/location';

/** Keeps the position dot on the map in front, without drawing the screen again for each fix. */
export function usePositionMark(map: RefObject<MapHandle | null>): void {
  const store = useAppStore();
  useFocusEffect(
    useCallback(() => {
      let shown: Fix | null | undefined;
      const show = (): void => {
        const fix = selectFix(store.getState());
        if (fix === shown) return;
        shown = fix;
        map.current?.setOverlays({
          position: fix && { at: toLonLat(fix), accuracyM: fix.accuracyM },
        });
      };
      show();
      return store.subscribe(show);
    }, [map, store]),
  );
}
