import type { CameraRef, MapRef } from '@maplibre/maplibre-react-native';
import { Platform } from 'react-native';

import type { Renderer } from '../renderer';

export function createNativeRenderer(map: MapRef, camera: CameraRef): Renderer {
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
  };
}
