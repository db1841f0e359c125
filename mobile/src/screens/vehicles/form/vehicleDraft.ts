import {
  isTowing,
  type Units,
  type VehicleKind,
  type VehicleMeasure,
  type VehicleProfile,
} from '@wide-berth/core';

import { newId } from '../../../utils/newId';
import { entryOf, readEntry, type SizeEntry } from './sizeEntry';

export interface VehicleDraft extends Record<VehicleMeasure, SizeEntry> {
  /** Fixed from the start, so that a double tap on Save makes one vehicle. */
  id: string;
  active: boolean;
  kind: VehicleKind | undefined;
  name: string;
  units: Units;
  towing: boolean;
}

export function draftOf(vehicle?: VehicleProfile): VehicleDraft {
  const entry = (measure: VehicleMeasure): SizeEntry =>
    entryOf(measure, vehicle?.[measure], 'metric');
  return {
    id: vehicle?.id ?? newId(),
    active: vehicle?.active ?? true,
    kind: vehicle?.kind,
    name: vehicle?.name ?? '',
    units: 'metric',
    towing: vehicle?.towing ?? false,
    widthM: entry('widthM'),
    heightM: entry('heightM'),
    weightT: entry('weightT'),
    lengthM: entry('lengthM'),
  };
}

/** Null while the draft lacks something. */
export function profileOf(draft: VehicleDraft): VehicleProfile | null {
  const { id, active, kind, name, towing, units } = draft;
  const size = (measure: VehicleMeasure): number | undefined =>
    readEntry(measure, draft[measure], units).value;
  const [widthM, heightM, weightT] = [size('widthM'), size('heightM'), size('weightT')];
  if (!kind || !widthM || !heightM || !weightT) return null;
  const vehicle = { kind, widthM, heightM, weightT, lengthM: size('lengthM'), towing };
  return {
    ...vehicle,
    towing: isTowing(vehicle),
    id,
    name: name.trim(),
    active,
    updatedAt: new Date().toISOString(),
  };
}
