import type { RoadLimit } from '@wide-berth/core';
import type { NodeMark } from '@wide-berth/router';

import type { Tags } from '../osm/elements';
import type { Access } from './access';
import { readMeasure } from './measures';
import { isYes, listOf } from './values';

const OPENS =
  /^(no|((lift|swing|sliding|bump|hampshire|snow)_)?gate|cattle_grid|toll_booth|border_control|entrance|height_restrictor|width_restrictor|sally_port|arch|kerb|spikes|chicane)$/;
const STOPS_VEHICLES =
  /bollard|block|boulder|bus_trap|sump_buster|_barrier|_gate|stile|fence|wall|hedge|ditch|debris|chain|rope|planter|log|guard_rail|post/;

/** What a node does to motor vehicles. Undefined if they simply pass. */
export function readBarrier(tags: Tags, { level }: Access): NodeMark['barrier'] {
  if (level === 'closed') return 'closed';
  const obstacles = listOf(tags.barrier).filter((kind) => !OPENS.test(kind));
  if (obstacles.some((kind) => STOPS_VEHICLES.test(kind))) {
    // `access=yes` on a bollard is about walkers, and `private` means that someone holds a key.
    const lowers = (tags.motorcar ?? tags.motor_vehicle) !== undefined && level !== 'private';
    if (!lowers) return 'closed';
  }
  if (level) return level === 'open' ? undefined : 'private';
  if (isYes(tags.locked)) return 'closed';
  return obstacles.length > 0 ? 'private' : undefined;
}

/** A height barrier is a limit even when nobody has mapped its `maxheight`. */
export function readHeightBarrier({ barrier, height }: Tags): RoadLimit | null {
  if (!barrier?.includes('height_restrictor')) return null;
  const value = readMeasure(height ?? '', 'height');
  return height !== undefined && value !== null
    ? { dimension: 'height', value, signed: height, physical: true }
    : { dimension: 'height', value: null, doubt: 'low', signed: 'height barrier', physical: true };
}
