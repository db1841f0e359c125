import { limitsOf, type RoadFacts, type RoadPoint, type Run, runPasses } from '@wide-berth/core';

/** What the roads around an edge add to its way's own facts. */
export interface Surroundings {
  /** Single track that is too short to matter, even with any that it joins. */
  stub?: true;
  /** A private gate stands on it. */
  gated?: true;
}

/** All that decides the price of a piece of road, and nothing that tells it from others like it. */
export type RoadProfile = RoadFacts & Surroundings;

/** Keeps that a thing stands at one point, and drops where. */
const SOMEWHERE: RoadPoint = { lat: 0, lon: 0, offsetM: 0 };

function metOn<Thing extends { at?: RoadPoint }>(
  run: Run,
  things: readonly Thing[] = [],
): Thing[] | undefined {
  const met = things
    .filter(({ at }) => runPasses(at, run))
    .map((thing) => (thing.at ? { ...thing, at: SOMEWHERE } : thing));
  return met.length > 0 ? met : undefined;
}

export const hasSigns = ({ limits, bans }: RoadProfile): boolean => (limits ?? bans) !== undefined;

export const hasPointFacts = (road: RoadFacts): boolean =>
  [road.limits, road.bans, road.features].some((things) => things?.some(({ at }) => at));

export const profileOf = (road: RoadFacts, run: Run, around: Surroundings): RoadProfile => ({
  osmWayId: '',
  name: null,
  fetchedAt: '',
  highwayClass: road.highwayClass,
  widthM: road.widthM,
  // A width limit anywhere on a way decides its status, even for a run that stops short of it.
  maxWidthM: road.maxWidthM,
  maxHeightM: null,
  maxWeightT: null,
  limits: metOn(run, limitsOf(road)) ?? (road.maxWidthM === null ? undefined : []),
  bans: metOn(run, road.bans),
  features: metOn(run, road.features),
  speedLimitMph: road.speedLimitMph,
  backwardSpeedLimitMph: road.backwardSpeedLimitMph,
  hgvSpeedLimitMph: road.hgvSpeedLimitMph,
  dualCarriageway: road.dualCarriageway,
  nation: road.nation,
  oneWay: road.oneWay,
  roundabout: road.roundabout,
  lanes: road.lanes && Math.min(road.lanes, 2),
  singleTrack: road.singleTrack,
  estWidthM: road.estWidthM,
  unmarked: road.unmarked,
  builtUp: road.builtUp,
  access: road.access,
  accessInferred: road.accessInferred,
  bridge: road.singleTrack && road.bridge,
  toll: road.toll,
  stub: around.stub,
  gated: around.gated,
});
