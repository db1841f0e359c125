import {
  Camera,
  Map as NativeMap,
  type CameraRef,
  type GeoJSONSourceRef,
  type MapRef,
  type ViewState,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Viewport } from '../../../src/services/map';
import { MAX_ZOOM, MIN_ZOOM } from '../camera';
import { OVERLAY_SOURCE_IDS } from '../overlays/sources';
import type { RendererProps } from '../renderer';
import { createNativeRenderer } from './nativeRenderer';
import OverlaySource from './OverlaySource';

const toViewport = ({ center, zoom, bounds }: ViewState): Viewport => ({
  centre: center,
  zoom,
  bbox: bounds,
});

/** Android sets `userInteraction` for the app's animations too. iOS animates a double-tap zoom. */
const isGesture = ({ userInteraction, animated }: ViewStateChangeEvent): boolean =>
  Platform.OS === 'android' ? userInteraction && !animated : userInteraction;

const PhoneRenderer = ({ mapStyle, overlays, events, ...props }: RendererProps): ReactElement => {
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const roadsSource = useRef<GeoJSONSourceRef>(null);
  const [styled, setStyled] = useState(false);

  // The camera throws until there is a native map. A loaded style is the sign that needs no network.
  useEffect(() => {
    if (!styled || !map.current || !camera.current || !roadsSource.current) return;
    const views = { map: map.current, camera: camera.current, roadsSource: roadsSource.current };
    events.attached(createNativeRenderer(views, overlays));
    void map.current.getViewState().then((view) => events.settled(toViewport(view)));
    return () => events.attached(null);
  }, [styled, events, overlays]);

  return (
    <NativeMap
      ref={map}
      accessibilityLabel={props.accessibilityLabel}
      mapStyle={mapStyle.basemap}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setStyled(true)}
      onDidFinishRenderingFrameFully={() => events.frameRendered()}
      onPress={({ nativeEvent: { point, lngLat } }) =>
        events.tapped({ x: point[0], y: point[1] }, lngLat)
      }
      onLongPress={({ nativeEvent }) => events.longPressed(nativeEvent.lngLat)}
      onRegionWillChange={({ nativeEvent }) => {
        if (isGesture(nativeEvent)) events.gestureBegan();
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
        <OverlaySource
          key={id}
          ref={id === 'roads' ? roadsSource : undefined}
          id={id}
          overlays={overlays}
          layers={mapStyle.overlayLayers}
        />
      ))}
    </NativeMap>
  );
};

export default memo(PhoneRenderer);
