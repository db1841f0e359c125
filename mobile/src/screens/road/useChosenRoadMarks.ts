import type { PickedRoad } from '@wide-berth/core';
import { useMemo, type RefObject } from 'react';

import { useMapOverlay } from '../../hooks/useMapOverlay';
import type { MapHandle } from '../../services/map';
import { useStoreValue } from '../../store/hooks';

const drawable = ({ geometry }: PickedRoad): boolean => geometry.length > 1;

/** Draws the roads that the driver has included, excluded or avoided for good. */
export function useChosenRoadMarks(map: RefObject<MapHandle | null>): void {
  const { included, excluded } = useStoreValue((state) => state.journey);
  const avoided = useStoreValue((state) => state.avoidedRoads);
  const wanted = useMemo(() => included.filter(drawable), [included]);
  const shunned = useMemo(
    () =>
      [...excluded, ...avoided].filter(
        (road) => drawable(road) && !included.some(({ osmWayId }) => osmWayId === road.osmWayId),
      ),
    [avoided, excluded, included],
  );
  useMapOverlay(map, 'includedRoads', wanted);
  useMapOverlay(map, 'excludedRoads', shunned);
}
