import { boundsOf, type Bbox } from '@wide-berth/core';
import { useDeferredValue, useEffect, useMemo, type RefObject } from 'react';

import { useMapOverlay } from '../../hooks/useMapOverlay';
import { usePositionMark } from '../../hooks/usePositionMark';
import type { MapHandle, MapInsets } from '../../services/map';
import { useStoreValue } from '../../store/hooks';
import { selectCurrentOffer, selectEndPins } from '../../store/planning/selectors';
import { useChosenRoadMarks } from '../road/useChosenRoadMarks';
import { selectChosenRoute, selectRankedRoutes } from './briefedRoute';
import { routeLine, routeMarks } from './routeMarks';

/**
 * Draws the candidates and keeps them all in view, unless the driver is looking at one part.
 * Gives the box that holds them.
 */
export function useRoutePreview(
  map: RefObject<MapHandle | null>,
  insets: Partial<MapInsets>,
  lookingCloser: boolean,
): Bbox | null {
  const offer = useStoreValue(selectCurrentOffer);
  const ranked = useDeferredValue(useStoreValue(selectRankedRoutes));
  const chosen = useDeferredValue(useStoreValue(selectChosenRoute));

  const others = useMemo(
    () => ranked.filter((other) => other !== chosen).map(routeLine),
    [chosen, ranked],
  );
  useMapOverlay(map, 'otherRoutes', others);
  useMapOverlay(map, 'pins', useStoreValue(selectEndPins));
  useChosenRoadMarks(map);
  usePositionMark(map);
  useEffect(() => {
    map.current?.setOverlays(routeMarks(chosen));
  }, [chosen, map]);

  const bounds = useMemo(
    () =>
      offer &&
      boundsOf([
        [offer.plan.originLon, offer.plan.originLat],
        [offer.plan.destLon, offer.plan.destLat],
        ...offer.candidates.flatMap(({ geometry }) => {
          const [west, south, east, north] = boundsOf(geometry);
          return [
            [west, south],
            [east, north],
          ] satisfies [number, number][];
        }),
      ]),
    [offer],
  );
  useEffect(() => {
    if (bounds && !lookingCloser) map.current?.fitBounds(bounds, { insets });
  }, [bounds, insets, lookingCloser, map]);

  return bounds;
}
