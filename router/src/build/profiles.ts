import { MILD_STUB_MAX_M, type RoadFacts } from '@wide-berth/core';

import { hasPointFacts, profileOf } from '../cost/profile';
import { sharedArray, sharedCopy } from '../graph/arrays';
import { Mark, type RoadGraph } from '../graph/layout';
import type { TextTable } from './TextTable';

type Profiles = Pick<RoadGraph, 'edgeProfile' | 'profileFacts'>;
type Roads = Omit<RoadGraph, keyof Profiles | 'textStart' | 'textBytes'>;

const Trait = { known: 1, singleTrack: 2, pointFacts: 4 } as const;

function isStub(roads: Roads, start: number, isSingleTrack: (edge: number) => boolean): boolean {
  const { arcHead, junctionFirstArm, armArc, edgeLengthM } = roads;
  const joined = new Set([start]);
  let lengthM = 0;
  for (const edge of joined) {
    lengthM += edgeLengthM[edge];
    if (lengthM >= MILD_STUB_MAX_M) return false;
    for (const junction of [arcHead[2 * edge], arcHead[2 * edge + 1]]) {
      for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
        if (isSingleTrack(armArc[arm] >> 1)) joined.add(armArc[arm] >> 1);
      }
    }
  }
  return true;
}

function isGated(roads: Roads, edge: number): boolean {
  const { pointMarks, junctionFirstArm, wayClass, edgeWay } = roads;
  const first = roads.edgeFirstPoint[edge];
  const last = roads.edgeLastPoint[edge];
  for (let point = first; point <= last; point++) {
    if (!(pointMarks[point] & Mark.privateBarrier)) continue;
    if (point !== first && point !== last) return true;
    // A gate drawn on a junction closes the side road, and not the road that passes it.
    const junction = roads.arcHead[point === last ? 2 * edge : 2 * edge + 1];
    const arms = roads.armArc.subarray(junctionFirstArm[junction], junctionFirstArm[junction + 1]);
    if (arms.every((arc) => wayClass[edgeWay[arc >> 1]] <= wayClass[edgeWay[edge]])) return true;
  }
  return false;
}

/** Sorts the edges into the few distinct profiles that a request has to price. */
export function profileEdges(roads: Roads, texts: TextTable): Profiles {
  const { edgeWay, wayFacts, edgeOffsetM, edgeLengthM } = roads;
  const traits = new Uint8Array(wayFacts.reduce((a, b) => Math.max(a, b)) + 1);
  for (const facts of wayFacts) {
    if (traits[facts]) continue;
    const road = texts.parse<RoadFacts>(facts);
    traits[facts] =
      Trait.known |
      (road.singleTrack ? Trait.singleTrack : 0) |
      (hasPointFacts(road) ? Trait.pointFacts : 0);
  }
  const isSingleTrack = (edge: number): boolean =>
    (traits[wayFacts[edgeWay[edge]]] & Trait.singleTrack) !== 0;

  const edgeProfile = sharedArray(Uint32Array, edgeWay.length);
  const profileByText = new Map<number, number>();
  const profileByKind = new Int32Array(4 * traits.length).fill(-1);
  edgeWay.forEach((way, edge) => {
    const facts = wayFacts[way];
    const stub = isSingleTrack(edge) && isStub(roads, edge, isSingleTrack);
    const gated = isGated(roads, edge);
    const kind = 4 * facts + (stub ? 2 : 0) + (gated ? 1 : 0);
    if (profileByKind[kind] < 0 || traits[facts] & Trait.pointFacts) {
      const text = texts.add(
        profileOf(
          texts.parse(facts),
          { direction: 'forward', entryOffsetM: edgeOffsetM[edge], lengthM: edgeLengthM[edge] },
          { stub: stub || undefined, gated: gated || undefined },
        ),
      );
      profileByKind[kind] = profileByText.get(text) ?? profileByText.size;
      profileByText.set(text, profileByKind[kind]);
    }
    edgeProfile[edge] = profileByKind[kind];
  });
  return { edgeProfile, profileFacts: sharedCopy(Uint32Array, [...profileByText.keys()]) };
}
