import type { PlaceKind } from '@wide-berth/core';

/** The kinds of place that can be asked for, and what drivers call them. The first is shown. */
export const CATEGORY_NAMES = {
  campsite: [
    'Campsite',
    'camp site',
    'campsight',
    'camping',
    'camping site',
    'campground',
    'caravan site',
    'caravan park',
    'touring park',
    'touring site',
    'motorhome site',
    'holiday park',
  ],
  fuel: ['Petrol station', 'petrol', 'diesel', 'fuel', 'fuel station', 'filling station'],
  parking: ['Car park', 'carpark', 'parking'],
  lorry_park: ['Lorry park', 'truck stop', 'truckstop', 'hgv parking', 'lorry parking'],
  layby: ['Lay-by', 'rest area'],
  services: ['Services', 'service station', 'service area', 'motorway services'],
  charging: ['Charging point', 'charger', 'ev charger', 'ev charging', 'charging station'],
  repairs: ['Garage', 'car repair', 'mechanic', 'tyres'],
  supermarket: ['Supermarket', 'superstore', 'groceries'],
  pub: ['Pub'],
  cafe: ['Café', 'coffee', 'coffee shop', 'tea room'],
  restaurant: ['Restaurant', 'takeaway'],
  hotel: ['Hotel', 'guest house', 'bed and breakfast', 'b&b'],
  toilets: ['Toilets', 'toilet'],
  hospital: ['Hospital'],
  pharmacy: ['Pharmacy', 'pharmacies', 'chemist'],
  doctor: ['GP surgery', 'gp', 'doctor', 'doctors surgery'],
  vet: ['Vet'],
  station: ['Railway station', 'station', 'train station'],
  airport: ['Airport', 'airfield'],
  ferry: ['Ferry terminal', 'ferry', 'ferries', 'ferry port'],
  beach: ['Beach', 'beaches'],
  church: ['Church', 'churches'],
  school: ['School'],
} as const;

export type Category = keyof typeof CATEGORY_NAMES;

export function kindOfCategory(category: Category | undefined): PlaceKind {
  if (category === 'lorry_park' || category === 'layby') return 'parking';
  return category === 'campsite' || category === 'fuel' || category === 'parking'
    ? category
    : 'place';
}
