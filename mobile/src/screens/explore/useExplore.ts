import { toLonLat, type Bbox, type LonLat, type RoadSegment, type Vehicle } from '@wide-berth/core';
import { useCallback, useEffect, useMemo, useState, type RefObject } from 'react';

import { STOPS, type PanelLayout } from '../../components/map/usePanelLayout';
import { useDroppedPin } from '../../hooks/useDroppedPin';
import { useMapOverlay } from '../../hooks/useMapOverlay';
import { usePositionMark } from '../../hooks/usePositionMark';
import type { MapHandle, MapViewProps, Pin, StatusLine } from '../../services/map';
import { useStoreValue } from '../../store/hooks';
import {
  placesAt,
  selectEndPins,
  selectRankedCandidates,
  selectVehicleSize,
} from '../../store/planning/selectors';
import { useChosenRoadMarks } from '../road/useChosenRoadMarks';
import { cellMarks } from './cellMarks';
import { useExploreCamera } from './useExploreCamera';
import { useRoadCells, type Coverage } from './useRoadCells';

interface Explore {
  vehicle: Vehicle | undefined;
  road: RoadSegment | null;
  coverage: Coverage;
  mapEvents: Partial<MapViewProps>;
  closeRoad(): void;
  recentre(): void;
  retryRoads(): void;
}

export function useExplore(
  map: RefObject<MapHandle | null>,
  panel: PanelLayout,
  around?: Bbox,
): Explore {
  const vehicle = useStoreValue(selectVehicleSize);
  const places = useStoreValue((state) => state.places);
  const destination = useStoreValue((state) => state.journey.destination);
  const endPins = useStoreValue(selectEndPins);
  const { cells, coverage, show, retry } = useRoadCells();
  const { recentre, onUserMove } = useExploreCamera(map, around);
  const onLongPress = useDroppedPin(map);
  const [selection, setSelection] = useState<{ road: RoadSegment; at: LonLat } | null>(null);
  const road = selection?.road ?? null;
  const closeRoad = useCallback(() => setSelection(null), []);

  const marks = useMemo(() => cellMarks(cells, vehicle), [cells, vehicle]);
  const [drawnRoads, setDrawnRoads] = useState<readonly StatusLine[]>();
  const isDrawing = marks.roads.length > 0 && marks.roads !== drawnRoads;
  const isLoaded = coverage === 'complete' || coverage === 'overview';
  const pins = useMemo((): Pin[] => {
    const pinned = destination ? placesAt(places, destination) : [];
    const others = places.filter((place) => !pinned.includes(place));
    return [
      ...others.map(({ kind, label, ...at }) => ({ kind, label, at: toLonLat(at) })),
      ...endPins,
    ];
  }, [destination, endPins, places]);
  useMapOverlay(map, 'roads', marks.roads);
  useMapOverlay(map, 'signs', marks.signs);
  useMapOverlay(map, 'cameras', marks.cameras);
  useMapOverlay(map, 'selectedRoad', road);
  useMapOverlay(map, 'pins', pins);
  useMapOverlay(map, 'otherRoutes', useStoreValue(selectRankedCandidates));
  useChosenRoadMarks(map);
  usePositionMark(map);

  // Runs again when the phone rotates, which moves the panel.
  const { left, bottom } = panel.coversAtMiddle;
  useEffect(() => {
    if (selection) map.current?.moveTo(selection.at, { insets: { left, bottom } });
  }, [map, selection, left, bottom]);

  const onRoadTap = (wayId: string, at: LonLat): void => {
    const tapped = cells.flatMap(({ roads }) => roads).find(({ osmWayId }) => osmWayId === wayId);
    if (!tapped) return;
    setSelection({ road: tapped, at });
    panel.setStop(STOPS.middle);
  };

  return {
    vehicle,
    road,
    coverage: isLoaded && isDrawing ? 'loading' : coverage,
    closeRoad,
    recentre,
    retryRoads: retry,
    mapEvents: {
      onRoadTap,
      onLongPress,
      onUserMove,
      onBlankTap: closeRoad,
      onRoadsDrawn: setDrawnRoads,
      onViewportChange: ({ bbox }) => show(bbox),
    },
  };
}
