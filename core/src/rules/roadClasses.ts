import type { RoadFacts } from '../model';

/** From the most important down. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
  'living_street',
  'service',
  'track',
  'other',
  'ferry',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

type Classed = Pick<RoadFacts, 'highwayClass'>;

const BY_NAME = new Map<string, RoadClass>(
  ROAD_CLASSES.flatMap((name) => [
    [name, name],
    [`${name}_link`, name],
  ]),
);
const MAIN_CLASSES = new Set<RoadClass>(['motorway', 'trunk', 'primary', 'secondary']);

/** A link takes its parent's class, and an unrecognised class is `other`. */
export const roadClassOf = ({ highwayClass }: Classed): RoadClass =>
  BY_NAME.get(highwayClass) ?? 'other';

/** Secondary or above: a B road, an A road or a motorway. */
export const isMainRoad = (road: Classed): boolean => MAIN_CLASSES.has(roadClassOf(road));

export const isLink = ({ highwayClass }: Classed): boolean => highwayClass.endsWith('_link');

export const isFerry = ({ highwayClass }: Classed): boolean => highwayClass === 'ferry';

export const isOneWay = (road: RoadFacts): boolean =>
  road.oneWay !== undefined || road.roundabout === true;
