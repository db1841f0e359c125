import type { CameraRef, GeoJSONSourceRef, MapRef } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import type { OverlayStore } from '../overlays/OverlayStore';
import type { Renderer } from '../renderer';
import { hasParsedData } from './sourceRevision';

interface NativeViews {
  map: MapRef;
  camera: CameraRef;
  roadsSource: GeoJSONSourceRef;
}

export function createNativeRenderer(
  { map, camera, roadsSource }: NativeViews,
  overlays: OverlayStore,
): Renderer {
  let previousPitch: number | undefined;
  return {
    move(pose, { easing, durationMs }) {
      // iOS converts a zoom to an altitude at the previous pitch, so the pitch must change first.
      if (Platform.OS === 'ios' && pose.pitch !== previousPitch) {
        void camera.setStop({ pitch: pose.pitch, duration: 0 });
      }
      previousPitch = pose.pitch;
      void camera.setStop({ ...pose, easing, duration: durationMs });
    },
    featuresIn: (box, layers) => map.queryRenderedFeatures(box, { layers }),
    coordinateAt: ({ x, y }) => map.unproject([x, y]),
    // Android rejects while a new style is loading. A later frame asks again.
    hasDrawnRoads: () => hasParsedData(roadsSource, overlays.dataOf('roads')).catch(() => false),
  };
}
