import type { RoadBan, RoadFeature, RoadLimit } from '@wide-berth/core';
import type { NodeMark } from '@wide-berth/router';

import type { Tags } from '../osm/elements';
import { isAccessKey, readAccess } from './access';
import { readAdvisories } from './advisories';
import { readBarrier, readHeightBarrier } from './barriers';
import { readSteep } from './incline';
import { readLimitKey } from './limitKeys';
import { readLimits } from './limits';
import { isFord, isTidal } from './water';

/** What one node adds to the road through it. */
export interface NodeFacts {
  barrier?: NodeMark['barrier'];
  limits: RoadLimit[];
  bans: readonly RoadBan[];
  features: RoadFeature[];
}

const ROAD_NODE_KEYS = new Set(['barrier', 'ford', 'tidal', 'incline']);
const ROAD_NODE_KINDS =
  /passing_place|mini_roundabout|traffic_signals|motorway_junction|turning_(circle|loop)|speed_camera|ford/;

/** Whether `readWay` or `readCamera` has any use for this node's tags. */
export function isRoadNode(tags: Tags): boolean {
  if (tags.highway !== undefined && ROAD_NODE_KINDS.test(tags.highway)) return true;
  for (const key in tags) {
    if (ROAD_NODE_KEYS.has(key) || isAccessKey(key)) return true;
    if (key.startsWith('max') && readLimitKey(key)) return true;
  }
  return false;
}

/** Hazards that are tagged alike on a way and on a node. */
export function readHazards(tags: Tags): RoadFeature[] {
  const features = readAdvisories(tags);
  const steep = readSteep(tags);
  if (steep) features.push(steep);
  if (isFord(tags)) features.push({ kind: 'ford' });
  if (isTidal(tags)) features.push({ kind: 'tidal' });
  return features;
}

export function readNode(tags: Tags, mapDate: string): NodeFacts {
  const limits = readLimits(tags, mapDate);
  const heightBarrier = readHeightBarrier(tags);
  if (heightBarrier && !limits.some(({ dimension }) => dimension === 'height')) {
    limits.push(heightBarrier);
  }
  const features = readHazards(tags);
  // On a crossing, access tags are about the path or railway that crosses the road.
  if (tags.barrier === undefined && (tags.highway ?? tags.railway) !== undefined) {
    return { limits, bans: [], features };
  }
  const access = readAccess(tags, mapDate);
  limits.push(...access.limits);
  return { barrier: readBarrier(tags, access), limits, bans: access.bans, features };
}
