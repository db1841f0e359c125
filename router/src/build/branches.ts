import { sharedArray } from '../graph/arrays';
import { ArcFlag, type RoadGraph } from '../graph/layout';

/** Peels dead ends off until only through roads remain, and gives each junction's remaining arms. */
function flagCulsDeSac({ junctionFirstArm, armArc, arcHead, arcFlags }: RoadGraph): Uint32Array {
  const degree = new Uint32Array(junctionFirstArm.length - 1).map(
    (_, junction) => junctionFirstArm[junction + 1] - junctionFirstArm[junction],
  );
  for (let start = 0; start < degree.length; start++) {
    for (let tip = start; degree[tip] === 1;) {
      let arm = junctionFirstArm[tip];
      while (arcFlags[armArc[arm]] & ArcFlag.inward) arm++;
      arcFlags[armArc[arm] ^ 1] |= ArcFlag.inward;
      degree[tip] = 0;
      tip = arcHead[armArc[arm]];
      degree[tip]--;
    }
  }
  return degree;
}

/** Sets the arcs' `inward` and `endsAtHub` flags, and numbers the branches. */
export function findBranches(roads: RoadGraph): Uint32Array {
  const { junctionFirstArm, armArc, arcHead, arcFlags } = roads;
  const throughArms = flagCulsDeSac(roads);
  arcHead.forEach((junction, arc) => {
    if (throughArms[junction] >= 3) arcFlags[arc] |= ArcFlag.endsAtHub;
  });

  const edgeBranch = sharedArray(Uint32Array, arcHead.length / 2);
  const pending: number[] = [];
  let branch = 0;
  for (let edge = 0; edge < edgeBranch.length; edge++) {
    if (edgeBranch[edge]) continue;
    edgeBranch[edge] = ++branch;
    pending.push(2 * edge, 2 * edge + 1);
    for (let arc = pending.pop(); arc !== undefined; arc = pending.pop()) {
      if (arcFlags[arc] & ArcFlag.endsAtHub) continue;
      const junction = arcHead[arc];
      for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
        if (edgeBranch[armArc[arm] >> 1]) continue;
        edgeBranch[armArc[arm] >> 1] = branch;
        pending.push(armArc[arm]);
      }
    }
  }
  return edgeBranch;
}
