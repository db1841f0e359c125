import type { Tags } from '@wide-berth/backend';

import type { Drawing } from './Drawing';
import { lineWithHouses } from './houses';
import { numbered } from './mainRoads';
import type { Spot } from './shapes';
import { arm, SPOTS } from './spots';

const SIDE_STREETS: [name: string, spots: Spot[], tags?: Tags][] = [
  [
    'Example Avenue',
    [
      [-450, 0],
      [-440, 210],
      [-350, 400],
      [-170, 440],
      [0, 450],
    ],
    { width: '6.5' },
  ],
  [
    'Specimen Road',
    [
      [0, 450],
      [220, 430],
      [420, 350],
      [480, 190],
      [500, 0],
    ],
    { width: '6.5' },
  ],
  [
    'Pattern Street',
    [
      [-440, 210],
      [-160, 220],
      [0, 220],
      [210, 210],
      [480, 190],
    ],
  ],
  [
    'Draft Row',
    [
      [-150, 0],
      [-160, 220],
      [-170, 440],
    ],
    { width: '4.2' },
  ],
  [
    'Proof Street',
    [
      [220, 430],
      [210, 210],
      [200, 0],
    ],
    { oneway: 'yes' },
  ],
  [
    'Model Crescent',
    [
      [-450, 0],
      [-420, -200],
      [-250, -330],
      [0, -360],
      [220, -330],
      [430, -200],
      [500, 0],
    ],
  ],
  [
    'Mock Terrace',
    [
      [-420, -200],
      [-150, -170],
      [0, -170],
      [210, -170],
    ],
    { width: '5.5' },
  ],
  [
    'Trial Close',
    [
      [200, 0],
      [210, -170],
      [220, -330],
    ],
    { maxwidth: `6'6"` },
  ],
];

export function drawTown(map: Drawing): void {
  const { marketCross, westRoundabout, eastRoundabout, northGate } = SPOTS;
  map.node([40, 60], { place: 'town', name: 'Market Sample', population: '6200' });
  map.patch({ landuse: 'residential' }, [0, 60], 640);

  const highStreet = { ...numbered('primary', 'A9999', 'High Street', 30), width: '7.3' };
  lineWithHouses(
    map,
    highStreet,
    [arm(westRoundabout, 3), [-450, 0], [-150, 0], marketCross],
    'ZZ1 1AA',
  );
  const highStreetEast = lineWithHouses(
    map,
    highStreet,
    [marketCross, [200, 0], [500, 0], arm(eastRoundabout, 9)],
    'ZZ1 1AB',
  );
  lineWithHouses(
    map,
    numbered('secondary', 'B9991', 'Church Street', 30),
    [marketCross, [0, 220], [0, 450], northGate],
    'ZZ1 2AA',
  );
  map.node([0, 450], { highway: 'mini_roundabout' });
  const southStreet = lineWithHouses(
    map,
    { highway: 'tertiary', name: 'South Street', width: '6.4', maxspeed: '30 mph' },
    [marketCross, [0, -170], [0, -360], [0, -560]],
    'ZZ1 3AA',
  );
  map.relations.push({
    id: 1,
    tags: { type: 'restriction', restriction: 'no_right_turn' },
    members: [
      { type: 'way', ref: southStreet, role: 'from' },
      { type: 'node', ref: map.node(marketCross), role: 'via' },
      { type: 'way', ref: highStreetEast, role: 'to' },
    ],
  });
  SIDE_STREETS.forEach(([name, spots, tags], i) => {
    lineWithHouses(
      map,
      { highway: 'residential', name, maxspeed: '20 mph', ...tags },
      spots,
      `ZZ1 ${i + 1}BA`,
    );
  });

  map.patch({ leisure: 'park', name: 'Sample Gardens' }, [-290, 110], 62);
  map.node([780, 40], { amenity: 'fuel', name: 'Eastgate Filling Station' });
  map.node([60, 330], { amenity: 'place_of_worship', name: "St Mary's Church" });
}
