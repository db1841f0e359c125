import { type LonLat, type SpeedCamera, toLatLon } from '@wide-berth/core';
import type { GraphCamera } from '@wide-berth/router';

import type { OsmNode, OsmRelation } from '../osm/elements';
import { memberIds } from './relations';
import { readMph } from './speed';
import { isYes, listHas } from './values';

export interface Enforcement {
  deviceNodeIds: number[];
  /** Checked traffic runs from these nodes towards `toNodeIds`, or else towards the device. */
  fromNodeIds: number[];
  toNodeIds: number[];
  /** The ways of an average-speed zone. Empty for a spot camera. */
  zoneWayIds: number[];
  limitMph: number | null;
}

const COMPASS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');
const CHECKS_SPEED = /speed|average/;

function readBearing(text = ''): number | null {
  const point = COMPASS.indexOf(text.toUpperCase());
  if (point >= 0) return (point * 360) / COMPASS.length;
  return /^-?\d{1,3}(\.\d+)?$/.test(text) ? ((Number(text) % 360) + 360) % 360 : null;
}

export function readCamera({ id, lon, lat, tags }: OsmNode): SpeedCamera | null {
  if (!listHas(tags.highway, 'speed_camera') || isYes(tags.disused)) return null;
  if (!CHECKS_SPEED.test(tags.enforcement ?? 'speed')) return null;
  const direction = readBearing(tags.direction ?? tags['camera:direction']);
  return { id: String(id), lat, lon, limitMph: readMph(tags.maxspeed), direction };
}

/** Null for anything but a relation that enforces speed. */
export function readEnforcement(relation: OsmRelation): Enforcement | null {
  const { type, enforcement = '', maxspeed } = relation.tags;
  if (type !== 'enforcement' || !CHECKS_SPEED.test(enforcement)) return null;
  const isZone = enforcement.includes('average');
  const devices = memberIds(relation, 'device', 'node');
  const fromNodeIds = memberIds(relation, 'from', 'node');
  const zoneWayIds = isZone ? memberIds(relation, 'section', 'way') : [];
  return {
    // With neither cameras nor ways mapped, the start is the only place left to warn at.
    deviceNodeIds: devices.length + zoneWayIds.length > 0 ? devices : fromNodeIds,
    fromNodeIds,
    toNodeIds: memberIds(relation, 'to', 'node'),
    zoneWayIds,
    limitMph: readMph(maxspeed),
  };
}

/** One camera for each device, however many relations name it. */
export function joinCameras(
  mapped: Iterable<SpeedCamera>,
  enforcements: Iterable<Enforcement>,
  locate: (nodeId: number) => LonLat | null | undefined,
): GraphCamera[] {
  const byId = new Map<string, GraphCamera>();
  for (const camera of mapped) byId.set(camera.id, { camera });
  const located = (ids: number[]): LonLat[] => ids.map(locate).filter((point) => point != null);
  const undirected = new Set<GraphCamera>();

  for (const { deviceNodeIds, fromNodeIds, toNodeIds, limitMph } of enforcements) {
    for (const nodeId of deviceNodeIds) {
      const [device] = located([nodeId]);
      if (!device) continue;
      const id = String(nodeId);
      const entry = byId.get(id) ?? {
        camera: { id, ...toLatLon(device), limitMph, direction: null },
      };
      byId.set(id, entry);
      entry.camera = { ...entry.camera, limitMph: entry.camera.limitMph ?? limitMph };
      const ends = toNodeIds.length > 0 ? located(toNodeIds) : [device];
      const checks = located(fromNodeIds)
        .flatMap((from) => ends.map((to) => ({ from, to })))
        .filter(({ from, to }) => from[0] !== to[0] || from[1] !== to[1]);
      if (checks.length === 0) undirected.add(entry);
      entry.checks = [...(entry.checks ?? []), ...checks];
    }
  }
  return [...byId.values()].map((entry) =>
    undirected.has(entry) ? { camera: entry.camera } : entry,
  );
}
