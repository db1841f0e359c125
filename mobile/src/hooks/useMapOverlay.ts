import { useEffect, type RefObject } from 'react';

import type { MapHandle, MapOverlays } from '../services/map';

/** Keeps one overlay in step with a value. Memoise the value: each new one is drawn afresh. */
export function useMapOverlay<Name extends keyof MapOverlays>(
  map: RefObject<MapHandle | null>,
  name: Name,
  value: MapOverlays[Name],
): void {
  useEffect(() => map.current?.setOverlays({ [name]: value }), [map, name, value]);
}
