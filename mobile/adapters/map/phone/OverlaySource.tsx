import { GeoJSONSource, Layer, type GeoJSONSourceRef } from '@maplibre/maplibre-react-native';
import { memo, useSyncExternalStore, type ReactElement, type Ref } from 'react';

import type { OverlayStore } from '../overlays/OverlayStore';
import type { OverlayLayer, OverlaySourceId } from '../overlays/sources';
import { slotOf } from '../style';
import { geoJsonText } from './geoJsonText';
import { addRevisionMarker } from './sourceRevision';

interface Props {
  id: OverlaySourceId;
  overlays: OverlayStore;
  layers: OverlayLayer[];
  /** If given, the data carries a revision marker, so that `hasParsedData` can query this source. */
  ref?: Ref<GeoJSONSourceRef>;
}

const SteadyLayer = memo(Layer);

/** Only a source whose data has changed renders again, so only it crosses to the native side. */
const OverlaySource = ({ id, overlays, layers, ref }: Props): ReactElement => {
  const data = useSyncExternalStore(overlays.subscribe, () => overlays.dataOf(id));
  return (
    <GeoJSONSource ref={ref} id={id} data={geoJsonText(ref ? addRevisionMarker(data) : data)}>
      {layers
        .filter(({ source }) => source === id)
        .map((layer) => (
          <SteadyLayer key={layer.id} {...layer} beforeId={slotOf(layer)} />
        ))}
    </GeoJSONSource>
  );
};

export default memo(OverlaySource);
