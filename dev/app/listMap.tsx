import { centreOf, UK_BBOX, type Bbox, type LonLat } from '@wide-berth/core';
import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import Copy from '../../mobile/src/components/Copy';
import type {
  MapHandle,
  MapOverlays,
  MapService,
  MapViewProps,
  Viewport,
} from '../../mobile/src/services/map';
import { space, TOUCH_TARGET } from '../../mobile/src/theme';

/** The list pretends to be a square map of this many points a side. */
const SIDE = 512;
const MAX_LISTED_ROADS = 500;

function around(centre: LonLat, zoom: number): Viewport {
  const [lon, lat] = centre;
  const reach = 180 / 2 ** zoom;
  return { centre, zoom, bbox: [lon - reach, lat - reach * 0.6, lon + reach, lat + reach * 0.6] };
}

const over = (bbox: Bbox, maxZoom = 16): Viewport => ({
  bbox,
  centre: centreOf(bbox),
  zoom: Math.min(maxZoom, Math.log2(360 / (bbox[2] - bbox[0]))),
});

const Entry = ({ label, onPress }: { label: string; onPress: () => void }): ReactElement => (
  <Pressable role="button" onPress={onPress} style={styles.entry}>
    <Copy>{label}</Copy>
  </Pressable>
);

const ListMapView = ({ ref, initialView, insets, ...props }: MapViewProps): ReactElement => {
  const [overlays, setOverlays] = useState<Partial<MapOverlays>>({});
  const [viewport, setViewport] = useState(() => {
    const view = initialView ?? { bbox: UK_BBOX };
    return 'bbox' in view ? over(view.bbox) : around(view.centre, view.zoom);
  });

  useImperativeHandle(ref, (): MapHandle => {
    const [west, south, east, north] = viewport.bbox;
    return {
      setOverlays: (changes) => setOverlays((drawn) => ({ ...drawn, ...changes })),
      fitBounds: (bbox, options) => setViewport(over(bbox, options?.maxZoom)),
      moveTo: (centre, options) => setViewport(({ zoom }) => around(centre, options?.zoom ?? zoom)),
      // A list has no camera to move.
      follow: () => undefined,
      coordinateAt: async ({ x, y }) => [
        west + ((east - west) * x) / SIDE,
        north - ((north - south) * y) / SIDE,
      ],
    };
  }, [viewport]);

  const report = useLatestCallback((settled: Viewport) => props.onViewportChange?.(settled));
  useEffect(() => report(viewport), [report, viewport]);

  const { onRoadsDrawn } = props;
  useEffect(() => {
    if (overlays.roads) onRoadsDrawn?.(overlays.roads);
  }, [onRoadsDrawn, overlays.roads]);

  const roads = [...(overlays.flagged ?? []), ...(overlays.roads ?? [])];
  return (
    <View aria-label={props.accessibilityLabel} style={[StyleSheet.absoluteFill, insets]}>
      <Entry label="Long-press the map" onPress={() => props.onLongPress?.(viewport.centre)} />
      {overlays.otherRoutes?.map(({ id }) => (
        <Entry key={id} label={`Other route ${id}`} onPress={() => props.onRouteTap?.(id)} />
      ))}
      <ScrollView>
        {roads.slice(0, MAX_LISTED_ROADS).map(({ osmWayId, status, geometry }, index) => (
          <Entry
            key={index}
            label={`Way ${osmWayId}, ${status}`}
            onPress={() => props.onRoadTap?.(osmWayId, geometry[0])}
          />
        ))}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.l },
});

/** Stands in for the map with a list of the roads that it was asked to draw. */
export const listMap: MapService = {
  MapView: ListMapView,
  // The list reads no tiles.
  watchArchiveErrors: () => () => undefined,
};
