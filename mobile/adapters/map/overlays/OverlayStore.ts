import type { FeatureCollection } from 'geojson';

import type { MapOverlays } from '../../../src/services/map';
import { Emitter } from '../Emitter';
import { OVERLAY_SOURCE_IDS, OVERLAY_SOURCES, type OverlaySourceId } from './sources';

const NOTHING: FeatureCollection = { type: 'FeatureCollection', features: [] };

/** Holds a map's overlays as GeoJSON. A source's data keeps its identity until it changes. */
export class OverlayStore {
  private overlays: Partial<MapOverlays> = {};
  private readonly data = new Map<OverlaySourceId, FeatureCollection>();
  private readonly sourceChanges = new Emitter<OverlaySourceId>();

  readonly subscribe = this.sourceChanges.subscribe;

  set(changes: Partial<MapOverlays>): void {
    const before = this.overlays;
    this.overlays = { ...before, ...changes };
    for (const id of OVERLAY_SOURCE_IDS) {
      const source = OVERLAY_SOURCES[id];
      if (source.from.every((name) => this.overlays[name] === before[name])) continue;

      const features = source.features(this.overlays);
      const data = features.length > 0 ? { ...NOTHING, features } : NOTHING;
      if (data === this.dataOf(id)) continue;
      this.data.set(id, data);
      this.sourceChanges.emit(id);
    }
  }

  get<Name extends keyof MapOverlays>(name: Name): MapOverlays[Name] | undefined {
    return this.overlays[name];
  }

  dataOf(id: OverlaySourceId): FeatureCollection {
    return this.data.get(id) ?? NOTHING;
  }
}
