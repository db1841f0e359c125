import type { NodeMark } from '@wide-berth/router';

import type { Tags } from '../osm/elements';
import { listHas } from './values';

/** The road furniture on a node, or null if it has none. */
export function readMark(tags: Tags, index: number, barrier: NodeMark['barrier']): NodeMark | null {
  const { highway } = tags;
  const mark: NodeMark = { index };
  if (barrier) mark.barrier = barrier;
  if (listHas(highway, 'mini_roundabout')) mark.miniRoundabout = true;
  if (listHas(highway, 'traffic_signals')) mark.signals = true;
  if (listHas(highway, 'passing_place')) mark.passingPlace = true;
  if (listHas(highway, 'turning_circle') || listHas(highway, 'turning_loop')) {
    mark.turningCircle = true;
  }
  if (listHas(highway, 'motorway_junction') && tags.ref) mark.junctionRef = tags.ref;
  return Object.keys(mark).length > 1 ? mark : null;
}
