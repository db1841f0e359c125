import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { MapArchive, MapViewProps, ScreenPoint } from '../../src/services/map';
import type { Pose } from './camera';
import { MapController } from './MapController';
import type { RendererProps } from './renderer';
import { mapStyle, type MapAddresses } from './style';
import { PALETTES } from './style/palette';
import VehicleArrow from './VehicleArrow';

const NO_ARCHIVES: readonly MapArchive[] = [];

export function createMapView(
  Renderer: ComponentType<RendererProps>,
  addresses: MapAddresses,
): ComponentType<MapViewProps> {
  const MapView = ({ ref, ...props }: MapViewProps): ReactElement => {
    const { scheme, archives = NO_ARCHIVES, offline = false } = props;
    const [vehicle, setVehicle] = useState<ScreenPoint | null>(null);
    const [firstPose, setFirstPose] = useState<Pose | null>(null);
    const [controller] = useState(() => new MapController(props, setVehicle));
    const style = useMemo(() => mapStyle(scheme, archives, addresses), [scheme, archives]);

    useLayoutEffect(() => controller.propsChanged(props));
    useImperativeHandle(ref, () => controller, [controller]);

    const laidOut = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
      // A screen that is hidden behind another has no size.
      if (layout.width === 0 || layout.height === 0) return;
      const pose = controller.resized(layout.width, layout.height);
      setFirstPose((first) => first ?? pose);
    };

    return (
      <View
        onLayout={laidOut}
        style={[
          StyleSheet.absoluteFill,
          styles.map,
          { backgroundColor: PALETTES[scheme].unmapped },
        ]}
      >
        {firstPose && (
          <Renderer
            accessibilityLabel={props.accessibilityLabel}
            mapStyle={style}
            overlays={controller.overlays}
            firstPose={firstPose}
            offline={offline}
            events={controller}
          />
        )}
        {firstPose && vehicle && <VehicleArrow {...vehicle} />}
      </View>
    );
  };
  return MapView;
}

const styles = StyleSheet.create({ map: { overflow: 'hidden' } });
