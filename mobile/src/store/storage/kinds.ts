import {
  VEHICLE_KINDS,
  type PickedRoad,
  type Place,
  type Settings,
  type VehicleProfile,
} from '@wide-berth/core';
import * as z from 'zod/mini';

import { avoidedRoadsRestored } from '../slices/avoidedRoads';
import { placesRestored } from '../slices/places';
import { recentId, recentsRestored, type RecentDestination } from '../slices/recents';
import { settingsChanged, settingsSlice } from '../slices/settings';
import { vehiclesRestored } from '../slices/vehicles';
import type { StoredKind } from './storedKind';

const size = z.number().check(z.positive());
const spot = { label: z.string(), address: z.string(), lat: z.number(), lon: z.number() };
const pickedRoad = z.object({
  osmWayId: z.string(),
  label: z.string(),
  geometry: z.array(z.tuple([z.number(), z.number()])),
});

export const storedVehicles: StoredKind<VehicleProfile> = {
  name: 'vehicle',
  label: 'vehicle',
  version: 1,
  schema: z.object({
    id: z.string(),
    name: z.string(),
    kind: z.enum(VEHICLE_KINDS),
    widthM: size,
    heightM: size,
    weightT: size,
    lengthM: z.optional(size),
    towing: z.boolean(),
    active: z.boolean(),
    updatedAt: z.string(),
  }),
  select: (state) => state.vehicles,
  idOf: ({ id }) => id,
  restored: vehiclesRestored,
};

export const storedPlaces: StoredKind<Place> = {
  name: 'place',
  label: 'place',
  version: 1,
  schema: z.object({
    ...spot,
    id: z.string(),
    kind: z.enum(['home', 'work', 'saved']),
    createdAt: z.string(),
    wayIn: z.optional(z.array(pickedRoad)),
  }),
  select: (state) => state.places,
  idOf: ({ id }) => id,
  restored: placesRestored,
};

export const storedRecents: StoredKind<RecentDestination> = {
  name: 'recent',
  label: 'recent',
  version: 1,
  schema: z.object({ ...spot, usedAt: z.string() }),
  select: (state) => state.recents,
  idOf: recentId,
  restored: recentsRestored,
};

export const storedAvoidedRoads: StoredKind<PickedRoad> = {
  name: 'avoidedRoad',
  label: 'avoidedRoad',
  version: 1,
  schema: pickedRoad,
  select: (state) => state.avoidedRoads,
  idOf: ({ osmWayId }) => osmWayId,
  restored: avoidedRoadsRestored,
};

export const storedSettings: StoredKind<Settings> = {
  name: 'settings',
  label: 'settings',
  version: 1,
  schema: z.object({
    units: z.enum(['metric', 'imperial']),
    voiceOn: z.boolean(),
    camerasOn: z.boolean(),
    avoidNarrowDefault: z.boolean(),
    disclaimerAcceptedAt: z.nullable(z.string()),
  }),
  select: ({ settings }) => (settings === settingsSlice.getInitialState() ? [] : [settings]),
  idOf: () => 'current',
  restored: ([settings]) => settingsChanged(settings),
};
