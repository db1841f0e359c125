import type { Drawing } from './Drawing';
import type { Spot } from './shapes';
import { SPOTS } from './spots';

const VILLAGES: [name: string, centre: Spot][] = [
  ['Much Pretending', SPOTS.muchPretending],
  ['Little Figment', [2480, 3615]],
  ['Upper Whimsy', SPOTS.upperWhimsy],
  ['Long Story', SPOTS.longStory],
  ['Nether Fable', SPOTS.netherFable],
];

const WOODS: [name: string, centre: Spot, radiusM: number][] = [
  ['Tall Tale Wood', [3600, 1700], 850],
  ['Yarn Copse', [-2500, 900], 380],
  ['Legend Plantation', [-1700, 4200], 560],
  ['Myth Covert', [3500, -1750], 330],
  ['Rumour Spinney', [-1600, -1700], 480],
];

/** Each span crosses one road. */
const RAILWAY_BRIDGES: [Spot, Spot][] = [
  [
    [-15, -750],
    [15, -750],
  ],
  [
    [1005, -700],
    [1035, -700],
  ],
  [
    [5690, -1485],
    [5850, -1525],
  ],
];

function drawRailway(map: Drawing): void {
  const rail = { railway: 'rail', name: 'Story Line' };
  let from: Spot = [-5200, -1000];
  for (const span of RAILWAY_BRIDGES) {
    map.way(rail, [from, span[0]]);
    map.way({ ...rail, bridge: 'yes', layer: '1' }, span);
    from = span[1];
  }
  map.way(rail, [from, [7600, -2000]]);
  map.node([600, -712], { railway: 'station', name: 'Market Sample Station' });
}

export function drawCountryside(map: Drawing): void {
  for (const [name, centre] of VILLAGES) {
    map.node([centre[0], centre[1] + 1], { place: 'village', name });
    map.patch({ landuse: 'residential' }, centre, 270);
  }
  for (const [name, centre, radiusM] of WOODS)
    map.patch({ natural: 'wood', name }, centre, radiusM);
  map.patch({ natural: 'water', name: 'Mirage Water' }, [700, 4800], 420);
  map.curved(
    { waterway: 'river', name: 'River Fable' },
    [
      [600, 4600],
      [0, 4000],
      SPOTS.ford,
      [-900, 2400],
      [-1900, 1900],
      [-2800, 1400],
      SPOTS.weakBridge,
      [-5200, 1500],
    ],
    45,
  );
  drawRailway(map);
}
