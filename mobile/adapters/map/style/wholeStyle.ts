import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { slotOf, type MapStyle } from '.';
import type { OverlayStore } from '../overlays/OverlayStore';
import { OVERLAY_SOURCE_IDS } from '../overlays/sources';

/** The basemap and the overlays as one style, with each overlay layer in its slot. */
export function wholeStyle(
  { basemap, overlayLayers }: MapStyle,
  overlays: OverlayStore,
): StyleSpecification {
  const bySlot = new Map(overlayLayers.map((layer) => [slotOf(layer), layer]));
  const sources = OVERLAY_SOURCE_IDS.map((id) => [
    id,
    { type: 'geojson', data: overlays.dataOf(id) },
  ]);
  return {
    ...basemap,
    sources: { ...basemap.sources, ...Object.fromEntries(sources) },
    layers: basemap.layers.map((layer) => bySlot.get(layer.id) ?? layer),
  };
}
