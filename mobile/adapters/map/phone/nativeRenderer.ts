import type { CameraRef, MapRef } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import type { MapInsets } from '../../../src/services/map';
import type { Renderer } from '../renderer';

/** iOS pads the camera by the map's own safe area. The same again on the far side cancels that. */
const balanced = (padding: MapInsets, safeArea: MapInsets): MapInsets => ({
  top: padding.top + safeArea.bottom,
  bottom: padding.bottom + safeArea.top,
  left: padding.left + safeArea.right,
  right: padding.right + safeArea.left,
});

export function nativeRenderer(
  map: MapRef,
  camera: CameraRef,
  safeArea: () => MapInsets,
): Renderer {
  let pitch: number | undefined;
  return {
    move(pose, { easing, durationMs }) {
      // iOS turns a zoom into an altitude at the old tilt, so the tilt has to change first.
      if (pose.pitch !== pitch) void camera.setStop({ pitch: pose.pitch, duration: 0 });
      pitch = pose.pitch;
      const padding = Platform.OS === 'ios' ? balanced(pose.padding, safeArea()) : pose.padding;
      void camera.setStop({ ...pose, padding, easing, duration: durationMs });
    },
    featuresIn: (box, layers) => map.queryRenderedFeatures(box, { layers }),
    coordinateAt: ({ x, y }) => map.unproject([x, y]),
  };
}
