import {
  boundsOf,
  toLonLat,
  windowOf,
  type Bbox,
  type LonLat,
  type RouteSpan,
} from '@wide-berth/core';
import { useCallback, useMemo, useState, type RefObject } from 'react';

import { lineOf } from '../../components/map/routeOverlays';
import { STOPS, type PanelLayout } from '../../components/map/usePanelLayout';
import { useDroppedPin } from '../../hooks/useDroppedPin';
import type { MapHandle, MapInsets, MapViewProps } from '../../services/map';
import { useMapOverlay } from '../../hooks/useMapOverlay';
import { useAppStore, useStoreValue } from '../../store/hooks';
import type { PlanMode } from '../../store/planning/planRoutes';
import { candidateSelected } from '../../store/slices/routeOffer';
import type { InspectedRoad } from '../road/RoadDetail';
import { selectChosenRoute, type BriefedRoute } from './briefedRoute';
import { useRoutePlanning, type RoutePlanning } from './useRoutePlanning';
import { useRoutePreview } from './useRoutePreview';

const CLOSE_ZOOM = 16;

/** Ways to take a closer look at the selected route. */
export interface Lens {
  showLine(line: LonLat[]): void;
  /** Flies to a span and opens Road Detail for one of its segments, by default the first. */
  inspect(span: RouteSpan, segment?: number): void;
}

interface RouteOptions extends RoutePlanning {
  chosen: BriefedRoute | undefined;
  bounds: Bbox | null;
  inspected: InspectedRoad | undefined;
  lookingCloser: boolean;
  lens: Lens;
  mapEvents: Partial<MapViewProps>;
  showWhole(): void;
}

function roadOn({ route, offer }: BriefedRoute, index: number): InspectedRoad {
  const run = route.segments[index];
  const when = windowOf(route, Date.parse(offer.plan.createdAt));
  return { road: { ...run, geometry: lineOf(route, index) }, run, when };
}

export function useRouteOptions(
  mode: PlanMode,
  map: RefObject<MapHandle | null>,
  { coversAtMiddle, setStop }: PanelLayout,
  insets: Partial<MapInsets>,
): RouteOptions {
  const store = useAppStore();
  const planning = useRoutePlanning(mode);
  const chosen = useStoreValue(selectChosenRoute);
  const dropPin = useDroppedPin(map);
  // A closer look belongs to one route, so it lapses when another is selected or planned.
  const [lastLook, setLook] = useState<{ on?: BriefedRoute; road?: InspectedRoad } | null>(null);
  const look = chosen && lastLook?.on === chosen ? lastLook : null;
  const bounds = useRoutePreview(map, insets, look !== null);
  useMapOverlay(map, 'selectedRoad', look?.road?.road ?? null);

  const lens = useMemo((): Lens => {
    const showLine = (line: LonLat[], road?: InspectedRoad): void => {
      setLook({ on: selectChosenRoute(store.getState()), road });
      setStop(STOPS.middle);
      map.current?.fitBounds(boundsOf(line), {
        maxZoom: CLOSE_ZOOM,
        insets: { ...insets, ...coversAtMiddle },
      });
    };
    return {
      showLine,
      inspect(span, segment = span.firstSegment) {
        const on = selectChosenRoute(store.getState());
        if (!on) return;
        const line =
          span.lengthM > 0
            ? lineOf(on.route, span.firstSegment, span.lastSegment)
            : [toLonLat(span)];
        showLine(line, roadOn(on, segment));
      },
    };
  }, [coversAtMiddle, insets, map, setStop, store]);

  const onRoadTap = (wayId: string): void => {
    const index = chosen?.route.segments.findIndex(({ osmWayId }) => osmWayId === wayId) ?? -1;
    if (!chosen || index < 0) return;
    setLook({ on: chosen, road: roadOn(chosen, index) });
    setStop(STOPS.middle);
  };

  return {
    ...planning,
    chosen,
    bounds,
    lens,
    inspected: look?.road,
    lookingCloser: look !== null,
    showWhole: useCallback(() => setLook(null), []),
    mapEvents: {
      onRoadTap,
      onRouteTap: (routeId) => store.dispatch(candidateSelected(routeId)),
      onUserMove: () => setLook(look ?? { on: chosen }),
      onBlankTap: () => setLook(look && { on: chosen }),
      onLongPress: mode === 'pretrip' ? dropPin : undefined,
    },
  };
}
