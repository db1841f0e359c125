import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, useSyncExternalStore, type ReactElement } from 'react';

import type { OverlayStore } from '../overlays/OverlayStore';
import type { OverlayLayer, OverlaySourceId } from '../overlays/sources';
import { slotOf } from '../style';
import { geoJsonText } from './geoJsonText';

interface Props {
  id: OverlaySourceId;
  overlays: OverlayStore;
  layers: OverlayLayer[];
}

const SteadyLayer = memo(Layer);

/** Only a source whose data has changed renders again, so only it crosses to the native side. */
const OverlaySource = ({ id, overlays, layers }: Props): ReactElement => {
  const data = useSyncExternalStore(overlays.subscribe, () => overlays.dataOf(id));
  return (
    <GeoJSONSource id={id} data={geoJsonText(data)}>
      {layers
        .filter(({ source }) => source === id)
        .map((layer) => (
          <SteadyLayer key={layer.id} {...layer} beforeId={slotOf(layer)} />
        ))}
    </GeoJSONSource>
  );
};

export default memo(OverlaySource);
