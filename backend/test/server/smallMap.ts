import type { Bbox, RoutePlan, RoutesRequest, Vehicle } from '@wide-berth/core';
import { planBetween } from '@wide-berth/dev/support/samplePlan';
import { CARAVAN } from '@wide-berth/dev/support/sampleVehicles';

import type { OsmElements, Tags } from '../../src';

export const WAYS = { mainRoad: '102', bypass: '104', lane: '105' };
export const WHOLE_MAP: Bbox = [-0.81, 52.58, -0.71, 52.63];

/**
 *        6---------7        the bypass, as wide as the main road and longer
 *   1---2-----3-----4---5   the main road, with a camera at 3
 *        `----8----'        a single-track lane, quicker than the bypass
 */
export function smallMap(mainRoadName = 'Main Road'): OsmElements {
  const node = (id: number, lon: number, lat: number, tags: Tags = {}) => ({ id, lon, lat, tags });
  const wide = { highway: 'primary', lanes: '2', width: '7.3' };
  return {
    nodes: [
      node(1, -0.8, 52.6),
      node(2, -0.79, 52.6),
      node(3, -0.76, 52.6, { highway: 'speed_camera', maxspeed: '50 mph' }),
      node(4, -0.73, 52.6),
      node(5, -0.72, 52.6),
      node(6, -0.785, 52.625),
      node(7, -0.735, 52.625),
      node(8, -0.76, 52.597),
      node(9, -0.76, 52.605, { place: 'town', name: 'Middleton' }),
      node(10, -0.8, 52.602, { place: 'hamlet', name: 'Westend' }),
    ],
    ways: [
      { id: 101, nodeIds: [1, 2], tags: { ...wide, name: 'West Road' } },
      { id: 102, nodeIds: [2, 3, 4], tags: { ...wide, name: mainRoadName } },
      { id: 103, nodeIds: [4, 5], tags: { ...wide, name: 'East Road' } },
      { id: 104, nodeIds: [2, 6, 7, 4], tags: { ...wide, name: 'Bypass', maxspeed: '30 mph' } },
      { id: 105, nodeIds: [2, 8, 4], tags: { highway: 'unclassified', lanes: '1' } },
      { id: 106, nodeIds: [1, 10], tags: { highway: 'residential' } },
    ],
  };
}

export const tripAcross = (
  plan: Partial<RoutePlan> = {},
  vehicle: Partial<Vehicle> = {},
): RoutesRequest => ({
  plan: planBetween([-0.79876, 52.60001], [-0.72123, 52.60002], plan),
  vehicle: { ...CARAVAN, ...vehicle },
});
