import { Column, sharedArray } from '../graph/arrays';
import { ArcFlag, type RoadGraph } from '../graph/layout';
import { headPointOf } from '../graph/read';
import { findChainEnd } from '../graph/turns';

/** The hubs, and the chains of through road between them. Each chain is a link in each direction. */
export interface HubGraph {
  /** -1 for a junction that is no hub. */
  junctionHub: Int32Array;
  /** A point of the map that each hub stands on. */
  hubPoint: Uint32Array;
  /** One longer than the hubs. */
  firstLink: Uint32Array;
  linkHead: Uint32Array;
  linkFirstArc: Uint32Array;
  /** The same chain, the other way. */
  linkTwin: Uint32Array;
}

export function linkHubs(roads: RoadGraph): HubGraph {
  const { junctionFirstArm, armArc, arcFlags, arcHead } = roads;
  const junctionHub = sharedArray(Int32Array, junctionFirstArm.length - 1).fill(-1);
  const [points, firsts, arcs] = Array.from({ length: 3 }, () => new Column(Uint32Array));
  for (let junction = 0; junction < junctionHub.length; junction++) {
    const arriving = armArc[junctionFirstArm[junction]] ^ 1;
    if (!(arcFlags[arriving] & ArcFlag.endsAtHub)) continue;
    junctionHub[junction] = points.length;
    points.push(headPointOf(roads, arriving));
    firsts.push(arcs.length);
    for (let arm = junctionFirstArm[junction]; arm < junctionFirstArm[junction + 1]; arm++) {
      if (!(arcFlags[armArc[arm]] & ArcFlag.inward)) arcs.push(armArc[arm]);
    }
  }
  firsts.push(arcs.length);

  const firstLink = firsts.view();
  const linkFirstArc = arcs.view();
  const linkHead = new Uint32Array(arcs.length);
  const linkTwin = new Uint32Array(arcs.length);
  linkFirstArc.forEach((first, link) => {
    const last = findChainEnd(roads, first);
    linkHead[link] = junctionHub[arcHead[last]];
    linkTwin[link] = linkFirstArc.indexOf(last ^ 1, firstLink[linkHead[link]]);
  });
  return { junctionHub, hubPoint: points.view(), firstLink, linkHead, linkFirstArc, linkTwin };
}
