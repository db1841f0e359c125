import { boxHolds, toLonLat, UK_BBOX, type Bbox } from '@wide-berth/core';
import { useCallback, useEffect, useRef, type RefObject } from 'react';

import { useLocationPermission } from '../../hooks/useLocation';
import type { MapHandle } from '../../services/map';
import { useAppStore, useStoreValue } from '../../store/hooks';
import { selectFix } from '../../store/slices/location';

const LOCAL_ZOOM = 14;

interface ExploreCamera {
  recentre(): void;
  onUserMove(): void;
}

/** Opens on the driver's position once it is known, unless the map has been sent elsewhere. */
export function useExploreCamera(map: RefObject<MapHandle | null>, around?: Bbox): ExploreCamera {
  const store = useAppStore();
  const { requireForGuidance } = useLocationPermission();
  const located = useStoreValue((state) => selectFix(state) !== null);
  const awaitsPosition = useRef(true);

  useEffect(() => {
    if (!around) return;
    awaitsPosition.current = false;
    map.current?.fitBounds(around, { maxZoom: LOCAL_ZOOM, animated: false });
  }, [around, map]);

  useEffect(() => {
    const fix = selectFix(store.getState());
    if (!fix || !awaitsPosition.current || !boxHolds(UK_BBOX, toLonLat(fix))) return;
    awaitsPosition.current = false;
    map.current?.moveTo(toLonLat(fix), { zoom: LOCAL_ZOOM, animated: false });
  }, [located, map, store]);

  const recentre = useCallback(() => {
    const fix = selectFix(store.getState());
    awaitsPosition.current = !fix;
    if (fix) map.current?.moveTo(toLonLat(fix), { zoom: LOCAL_ZOOM });
    else void requireForGuidance();
  }, [map, requireForGuidance, store]);

  const onUserMove = useCallback(() => {
    awaitsPosition.current = false;
  }, []);

  return { recentre, onUserMove };
}
