import type { Tags } from '@wide-berth/backend';

import type { Drawing } from './Drawing';
import { lineWithHouses } from './houses';
import type { Spot } from './shapes';
import { arm, SPOTS } from './spots';

const { westRoundabout: west, eastRoundabout: east, fableRoundabout: fable } = SPOTS;

export const numbered = (highway: string, ref: string, name: string, mph: number): Tags => ({
  highway,
  ref,
  name,
  lanes: '2',
  maxspeed: `${mph} mph`,
});

function drawRoundabout(map: Drawing, centre: Spot, name: string): void {
  const clockwise = Array.from({ length: 25 }, (_, halfHours) => arm(centre, halfHours / 2));
  map.way({ highway: 'primary', junction: 'roundabout', name, maxspeed: '30 mph' }, clockwise);
}

function drawDualCarriageway(map: Drawing): void {
  const tags = {
    ...numbered('trunk', 'A9998', 'Fable Way', 70),
    oneway: 'yes',
    'maxspeed:type': 'GB:nsl_dual',
  };
  const approach: Spot = [5750, -575];
  map.curved({ ...tags, destination: 'Much Pretending' }, [
    arm(east, 2.5),
    [1100, 9],
    SPOTS.camera,
    [4000, -191],
    approach,
  ]);
  map.way({ ...tags, 'turn:lanes': 'left|right' }, [approach, arm(fable, 9.5)]);
  map.curved({ ...tags, destination: 'Market Sample' }, [
    arm(fable, 8.5),
    [5750, -593],
    [4000, -209],
    [2200, 51],
    [1100, -9],
    arm(east, 3.5),
  ]);
  map.node(SPOTS.camera, { highway: 'speed_camera', maxspeed: '70 mph' });
  map.node([4000, -165], { highway: 'rest_area', name: 'Fable Way Lay-by' });
}

function drawNorthernRoads(map: Drawing): void {
  const pretendingRoad = (mph: number): Tags =>
    numbered('primary', 'A9997', 'Pretending Road', mph);
  const figmentRoad = (mph: number): Tags => ({
    ...numbered('secondary', 'B9990', 'Figment Road', mph),
    width: '6.5',
  });
  map.curved(pretendingRoad(60), [arm(fable, 12), [6050, 0], [6600, 1500], [6430, 2900]], 8);
  const villageStreets: [Tags, Spot[]][] = [
    [pretendingRoad(30), [[6430, 2900], SPOTS.muchPretending, [6380, 3500]]],
    [figmentRoad(30), [SPOTS.muchPretending, [6100, 3220]]],
    [figmentRoad(30), [[2700, 3630], SPOTS.littleFigment, [2150, 3580]]],
  ];
  for (const [tags, spots] of villageStreets) lineWithHouses(map, tags, spots, 'ZZ2 1AA');
  map.curved(pretendingRoad(60), [
    [6380, 3500],
    [6500, 4400],
    [7100, 5200],
  ]);
  map.curved(
    figmentRoad(50),
    [[6100, 3220], [4700, 3750], SPOTS.campsiteTurning, [2700, 3630]],
    10,
  );
}

/** Nether Fable has a short way in under a low bridge, and a long one under an unmeasured bridge. */
function drawSouthernRoads(map: Drawing): void {
  const stationRoad = numbered('secondary', 'B9992', 'Station Road', 40);
  map.curved(stationRoad, [arm(east, 6), [920, -300], [1015, -685]]);
  map.way({ ...stationRoad, maxheight: `9'9"` }, [
    [1015, -685],
    [1025, -715],
  ]);
  map.curved(
    stationRoad,
    [
      [1025, -715],
      [1500, -1800],
      [2350, -2370],
    ],
    10,
  );

  const netherRoad = (mph: number): Tags => numbered('secondary', 'B9993', 'Nether Road', mph);
  map.curved(
    netherRoad(60),
    [arm(fable, 6), [5950, -1100], [5400, -2000], [4200, -2450], [2850, -2420]],
    8,
  );
  lineWithHouses(map, netherRoad(30), [[2850, -2420], SPOTS.netherFable, [2350, -2370]], 'ZZ3 1AA');
}

export function drawMainRoads(map: Drawing): void {
  drawRoundabout(map, west, 'Westgate Roundabout');
  drawRoundabout(map, east, 'Eastgate Roundabout');
  drawRoundabout(map, fable, 'Fable Roundabout');
  drawDualCarriageway(map);
  drawNorthernRoads(map);
  drawSouthernRoads(map);

  const storyRoad = (mph: number): Tags => numbered('primary', 'A9999', 'Story Road', mph);
  map.curved(storyRoad(60), [arm(west, 9), [-1400, 30], [-2700, 180], [-3950, -70]], 6);
  lineWithHouses(map, storyRoad(30), [[-3950, -70], SPOTS.longStory, [-4600, -140]], 'ZZ4 1AA');
}
