import { sharedArray } from '../graph/arrays';
import type { RoadGraph, RoadNetwork } from '../graph/layout';
import { isOpen } from '../graph/read';

/** The junctions in the order that a depth-first walk along open arcs finishes with them. */
function finishingOrder(roads: RoadGraph): Uint32Array {
  const { junctionFirstArm, armArc, arcHead } = roads;
  const count = junctionFirstArm.length - 1;
  const order = new Uint32Array(count);
  const nextArm = Uint32Array.from(junctionFirstArm);
  const seen = new Uint8Array(count);
  const stack = new Uint32Array(count);
  let finished = 0;
  for (let root = 0; root < count; root++) {
    if (seen[root]) continue;
    seen[root] = 1;
    stack[0] = root;
    for (let top = 0; top >= 0;) {
      const junction = stack[top];
      if (nextArm[junction] === junctionFirstArm[junction + 1]) {
        order[finished++] = stack[top--];
        continue;
      }
      const arc = armArc[nextArm[junction]++];
      if (!isOpen(roads, arc) || seen[arcHead[arc]]) continue;
      seen[arcHead[arc]] = 1;
      stack[++top] = arcHead[arc];
    }
  }
  return order;
}

/** The strongly connected components, by Kosaraju's method, numbered from 1. */
export function findNetworks(
  roads: RoadGraph,
): Pick<RoadNetwork, 'junctionNetwork' | 'networkLengthM'> {
  const { junctionFirstArm, armArc, arcHead } = roads;
  const junctionNetwork = sharedArray(Uint32Array, junctionFirstArm.length - 1);
  let network = 0;
  for (const root of finishingOrder(roads).reverse()) {
    if (junctionNetwork[root]) continue;
    junctionNetwork[root] = ++network;
    const pending = [root];
    for (let junction = pending.pop(); junction !== undefined; junction = pending.pop()) {
      for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
        const arc = armArc[arm];
        if (!isOpen(roads, arc ^ 1) || junctionNetwork[arcHead[arc]]) continue;
        junctionNetwork[arcHead[arc]] = network;
        pending.push(arcHead[arc]);
      }
    }
  }

  const networkLengthM = sharedArray(Float32Array, network + 1);
  roads.edgeLengthM.forEach((lengthM, edge) => {
    const own = junctionNetwork[arcHead[2 * edge]];
    if (own === junctionNetwork[arcHead[2 * edge + 1]]) networkLengthM[own] += lengthM;
  });
  return { junctionNetwork, networkLengthM };
}
