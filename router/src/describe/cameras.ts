import {
  bearingDeg,
  ROAD_CLASSES,
  type RouteCamera,
  type SpeedCamera,
  toLonLat,
  turnAngleDeg,
} from '@wide-berth/core';

import { sharedCopy } from '../graph/arrays';
import type { GraphCamera } from '../graph/input';
import type { RoadGraph } from '../graph/layout';
import { type EdgePoint, edgesNear } from '../graph/nearby';
import { isOpen } from '../graph/read';
import { pointOffsetsM } from './arcShape';
import { type Drive, reachedAtM, toOnePlace } from './drive';
import { perGraph } from './graphTexts';

const MAX_ROADSIDE_M = 30;
const ON_ROAD_M = 0.5;
/** A camera between two carriageways watches both, unless it is this much nearer to one. */
const NEARER_BY = 1.5;
const PARALLEL_DEG = 30;
const TERTIARY = ROAD_CLASSES.indexOf('tertiary');
const SERVICE = ROAD_CLASSES.indexOf('service');

interface Site {
  arc: number;
  /** As the arc is driven. */
  alongM: number;
  camera: SpeedCamera;
}

/** A place where traffic in one direction passes a camera. */
type Passage = EdgePoint & { arc: number };

function passagesNear(graph: RoadGraph, camera: SpeedCamera): Passage[] {
  return edgesNear(graph, toLonLat(camera), MAX_ROADSIDE_M)
    .flatMap((near) => [
      { ...near, arc: 2 * near.edge },
      {
        ...near,
        arc: 2 * near.edge + 1,
        alongM: graph.edgeLengthM[near.edge] - near.alongM,
        bearingDeg: (near.bearingDeg + 180) % 360,
      },
    ])
    .filter(({ arc }) => isOpen(graph, arc));
}

/** The road that a camera is a point of, or else the one that it stands beside. */
function onWatchedRoad(graph: RoadGraph, passages: Passage[]): Passage[] {
  const standsOn = passages.filter(
    ({ arc, alongM, gapM }) =>
      gapM < ON_ROAD_M &&
      pointOffsetsM(graph, arc).some((offsetM) => Math.abs(offsetM - alongM) < ON_ROAD_M),
  );
  if (standsOn.length > 0) return standsOn;

  // On a corner, a camera is there for the bigger road.
  const remoteness = ({ edge, gapM }: Passage): number => {
    const roadClass = graph.wayClass[graph.edgeWay[edge]];
    return gapM + (roadClass >= SERVICE ? MAX_ROADSIDE_M : roadClass > TERTIARY ? 10 : 0);
  };
  const [nearest] = passages.toSorted((a, b) => remoteness(a) - remoteness(b));
  return passages.filter((passage) => {
    const apartDeg = Math.abs(turnAngleDeg(nearest.bearingDeg, passage.bearingDeg));
    const parallel = apartDeg < PARALLEL_DEG || apartDeg > 180 - PARALLEL_DEG;
    return parallel && remoteness(passage) <= NEARER_BY * remoteness(nearest);
  });
}

/** Works out which traffic each camera checks. Where it points has no say in that. */
export function siteCameras(graph: RoadGraph, cameras: GraphCamera[]): Uint8Array {
  const sites = cameras.flatMap(({ camera, checks = [] }): Site[] => {
    const passages = passagesNear(graph, camera);
    const flows = checks.map(({ from, to }) =>
      passages.filter((near) => Math.abs(turnAngleDeg(bearingDeg(from, to), near.bearingDeg)) < 90),
    );
    return (flows.length > 0 ? flows : [passages])
      .flatMap((flow) => onWatchedRoad(graph, flow))
      .map(({ arc, alongM }) => ({ arc, alongM, camera }));
  });
  return sharedCopy(Uint8Array, Buffer.from(JSON.stringify(sites)));
}

const sitesByArc = perGraph((cameraSites: Uint8Array) => {
  const byArc = new Map<number, Site[]>();
  for (const site of JSON.parse(Buffer.from(cameraSites).toString()) as Site[]) {
    byArc.set(site.arc, [...(byArc.get(site.arc) ?? []), site]);
  }
  return byArc;
});

/** Each camera that checks this drive, once, where it is first met. */
export function camerasAlong(drive: Drive): RouteCamera[] {
  const byArc = sitesByArc(drive.graph.cameraSites);
  const met = new Map<string, RouteCamera>();
  drive.arcs.forEach((arc, at) =>
    byArc.get(arc)?.forEach(({ alongM, camera }) => {
      const atM = reachedAtM(drive, at, alongM);
      if (atM === null || met.has(camera.id)) return;
      met.set(camera.id, { ...camera, atM: toOnePlace(atM) });
    }),
  );
  return [...met.values()].sort((a, b) => a.atM - b.atM);
}
