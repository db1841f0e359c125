import {
  Camera,
  Map as NativeMap,
  type CameraRef,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { SafeAreaListener } from 'react-native-safe-area-context';

import type { Viewport } from '../../../src/services/map';
import { MAX_ZOOM, MIN_ZOOM, NO_INSETS } from '../camera';
import { OVERLAY_SOURCE_IDS } from '../overlays/sources';
import type { RendererProps } from '../renderer';
import { nativeRenderer } from './nativeRenderer';
import OverlaySource from './OverlaySource';

const toViewport = ({ center, zoom, bounds }: ViewState): Viewport => ({
  centre: center,
  zoom,
  bbox: bounds,
});

const PhoneRenderer = ({
  mapStyle,
  overlays,
  interactive,
  events,
  ...props
}: RendererProps): ReactElement => {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const safeArea = useRef(NO_INSETS);
  const [styled, setStyled] = useState(false);

  // The camera throws until there is a native map. A loaded style is the sign that needs no network.
  useEffect(() => {
    if (!styled || !map.current || !camera.current) return;
    events.attached(nativeRenderer(map.current, camera.current, () => safeArea.current));
    void map.current.getViewState().then((view) => events.settled(toViewport(view)));
    return () => events.attached(null);
  }, [styled, events]);

  return (
    <SafeAreaListener onChange={({ insets }) => (safeArea.current = insets)}>
      <NativeMap
        ref={map}
        accessibilityLabel={props.accessibilityLabel}
        mapStyle={mapStyle.basemap}
        attribution={false}
        logo={false}
        compass={false}
        touchRotate={false}
        touchPitch={false}
        dragPan={interactive}
        touchZoom={interactive}
        doubleTapZoom={interactive}
        doubleTapHoldZoom={interactive}
        onDidFinishLoadingStyle={() => setStyled(true)}
        onPress={({ nativeEvent: { point, lngLat } }) =>
          events.tapped({ x: point[0], y: point[1] }, lngLat)
        }
        onLongPress={({ nativeEvent }) => events.longPressed(nativeEvent.lngLat)}
        onRegionWillChange={({ nativeEvent: { userInteraction, animated } }) => {
          // Android also counts some of the app's own animations as the user's.
          if (userInteraction && !animated) events.gestureBegan();
        }}
        onRegionDidChange={({ nativeEvent }) => events.settled(toViewport(nativeEvent))}
      >
        <Camera
          ref={camera}
          initialViewState={props.firstPose}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
        />
        {OVERLAY_SOURCE_IDS.map((id) => (
          <OverlaySource key={id} id={id} overlays={overlays} layers={mapStyle.overlayLayers} />
        ))}
      </NativeMap>
    </SafeAreaListener>
  );
};

export default memo(PhoneRenderer);
