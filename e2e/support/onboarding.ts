import type { App } from './App';

export interface TypedVehicle {
  kind: string;
  width: string;
  height: string;
  weight: string;
}

export const TYPED_CARAVAN = {
  kind: 'Car and caravan',
  width: '2.3',
  height: '2.7',
  weight: '3.5',
};

export async function fillVehicleForm(
  { page }: App,
  { kind, width, height, weight }: TypedVehicle,
) {
  await page.getByRole('radio', { name: kind, exact: true }).click();
  for (const [name, text] of Object.entries({ Width: width, Height: height, Weight: weight })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

/** From the first screen of a fresh install to the map. */
export async function onboard(app: App, vehicle = TYPED_CARAVAN) {
  await app.button('I understand').click();
  await fillVehicleForm(app, vehicle);
  await app.button('Save vehicle').click();
  await app.button('Allow location').click();
}
