import type { CameraRef, MapRef } from '@maplibre/maplibre-react-native';

import type { Renderer } from '../renderer';

export function nativeRenderer(map: MapRef, camera: CameraRef): Renderer {
  let pitch: number | undefined;
  return {
    move(pose, { easing, durationMs }) {
      // iOS turns a zoom into an altitude at the old tilt, so the tilt has to change first.
      if (pose.pitch !== pitch) void camera.setStop({ pitch: pose.pitch, duration: 0 });
      pitch = pose.pitch;
      void camera.setStop({ ...pose, easing, duration: durationMs });
    },
    featuresIn: (box, layers) => map.queryRenderedFeatures(box, { layers }),
    coordinateAt: ({ x, y }) => map.unproject([x, y]),
  };
}
