import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { VehicleProfile } from '@wide-berth/core';

import { alphabetical } from '../../utils/alphabetical';

/** In name order with exactly one active: `activeId` if given, else the one that was, else the first. */
function arranged(vehicles: VehicleProfile[], activeId?: string): VehicleProfile[] {
  const ordered = alphabetical(vehicles, ({ name }) => name);
  const chosen = activeId ?? (ordered.find(({ active }) => active) ?? ordered[0])?.id;
  return ordered.map((vehicle) => {
    const active = vehicle.id === chosen;
    return vehicle.active === active ? vehicle : { ...vehicle, active };
  });
}

const without = (vehicles: VehicleProfile[], vehicleId: string): VehicleProfile[] =>
  vehicles.filter(({ id }) => id !== vehicleId);

export const vehiclesSlice = createSlice({
  name: 'vehicles',
  initialState: [] as VehicleProfile[],
  reducers: {
    vehiclesRestored: (_, { payload }: PayloadAction<VehicleProfile[]>) => arranged(payload),
    vehicleSaved: (state, { payload }: PayloadAction<VehicleProfile>) =>
      arranged([...without(state, payload.id), payload], payload.active ? payload.id : undefined),
    vehicleActivated: (state, { payload }: PayloadAction<string>) =>
      state.some(({ id }) => id === payload) ? arranged(state, payload) : state,
    vehicleDeleted: (state, { payload }: PayloadAction<string>) =>
      state.length > 1 ? arranged(without(state, payload)) : state,
  },
  selectors: { selectActiveVehicle: (state) => state.find(({ active }) => active) },
});

export const { vehicleActivated, vehicleDeleted, vehicleSaved, vehiclesRestored } =
  vehiclesSlice.actions;
export const { selectActiveVehicle } = vehiclesSlice.selectors;
