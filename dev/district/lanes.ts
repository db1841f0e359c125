import type { Tags } from '@wide-berth/backend';

import type { Drawing } from './Drawing';
import { lineWithHouses } from './houses';
import { arm, SPOTS } from './spots';

const POINTS_BETWEEN_PASSING_PLACES = 12;

const lane = (name: string): Tags => ({ highway: 'unclassified', name });

/** The short cut to Little Figment: two single-track roads. */
function drawSingleTrack(map: Drawing): void {
  const singleTrack = { highway: 'tertiary', lanes: '1', maxspeed: '60 mph' };
  const line = [
    ...map.curved(
      { ...singleTrack, name: 'Squeeze Lane' },
      [SPOTS.northGate, [60, 950], SPOTS.squeezeLane, [1200, 2100]],
      14,
    ),
    ...map.curved(
      { ...singleTrack, name: 'Breathe Inn Lane', width: '3' },
      [[1200, 2100], [2000, 2800], SPOTS.littleFigment],
      14,
    ),
  ];
  line
    .filter((_, i) => i % POINTS_BETWEEN_PASSING_PLACES === POINTS_BETWEEN_PASSING_PLACES / 2)
    .forEach((spot) => map.node(spot, { highway: 'passing_place' }));
  map.node([1230, 2080], { amenity: 'pub', name: 'The Breathe Inn' });
}

/** Every way into Upper Whimsy is a lane of unknown width. */
function drawWhimsyLanes(map: Drawing): void {
  const wandering = lane('Wandering Lane');
  map.curved(
    wandering,
    [arm(SPOTS.westRoundabout, 12), [-930, 300], SPOTS.wanderingLane, [-1890, 1885]],
    35,
  );
  map.way({ ...wandering, bridge: 'yes', layer: '1' }, [
    [-1890, 1885],
    [-1910, 1915],
  ]);
  map.curved(wandering, [[-1910, 1915], SPOTS.upperWhimsy], 35);
  lineWithHouses(
    map,
    lane('The Green'),
    [[-2760, 2590], SPOTS.upperWhimsy, [-2430, 2800]],
    'ZZ5 1AA',
  );

  map.curved(
    lane('Splash Lane'),
    [[-2430, 2800], [-1400, 3350], SPOTS.ford, [900, 3300], [2150, 3580]],
    40,
  );
  map.node(SPOTS.ford, { ford: 'yes' });

  const mill = lane('Mill Lane');
  map.curved(mill, [SPOTS.longStory, [-4100, 600], [-3648, 1285]], 30);
  map.way({ ...mill, bridge: 'yes', layer: '1', maxweight: '3', width: '3.2' }, [
    [-3648, 1285],
    [-3632, 1315],
  ]);
  map.curved(
    { ...mill, incline: '17%' },
    [
      [-3632, 1315],
      [-3400, 1900],
    ],
    30,
  );
  map.curved(
    mill,
    [
      [-3400, 1900],
      [-2760, 2590],
    ],
    30,
  );
}

/** The farm's only way in is under a 3.5 m bridge. */
function drawFarm(map: Drawing): void {
  const arch = lane('Arch Lane');
  map.way(arch, [
    [0, -560],
    [0, -735],
  ]);
  map.way({ ...arch, maxheight: '3.5' }, [
    [0, -735],
    [0, -765],
  ]);
  map.curved(arch, [[0, -765], [10, -950], SPOTS.underbridgeFarm], 20);
  map.node([165, -1410], { place: 'farm', name: 'Underbridge Farm' });
  map.patch({ landuse: 'farmyard' }, [170, -1430], 70);
}

function drawCampsite(map: Drawing): void {
  const { campsiteTurning, campsiteGate } = SPOTS;
  map.curved(lane('Meadow Lane'), [campsiteTurning, [3320, 3950]], 10);
  map.curved({ ...lane('Meadow Lane'), lanes: '1' }, [[3320, 3950], [3330, 4100], campsiteGate]);
  map.node([3330, 4100], { highway: 'passing_place' });
  map.node(campsiteGate, { entrance: 'main', barrier: 'gate' });
  map.way({ highway: 'service', access: 'customers' }, [
    campsiteGate,
    [3300, 4330],
    [3400, 4380],
    [3300, 4450],
    [3200, 4380],
    [3300, 4330],
  ]);
  map.way(
    { tourism: 'caravan_site', name: 'Figment Meadows Caravan Park', 'addr:postcode': 'ZZ2 9CP' },
    [campsiteGate, [3480, 4260], [3470, 4500], [3130, 4490], [3120, 4250], campsiteGate],
  );
}

export function drawLanes(map: Drawing): void {
  drawSingleTrack(map);
  drawWhimsyLanes(map);
  drawFarm(map);
  drawCampsite(map);
}
