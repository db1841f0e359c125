import { buildRoadside } from '../describe';
import { type GraphSections, sectionsOf } from '../graph/graph';
import type { GraphCamera, GraphWay, TurnRestriction } from '../graph/input';
import type { RoadGraph, RoadNetwork } from '../graph/layout';
import { buildHierarchy } from '../hierarchy/buildHierarchy';
import { flagArcs, timeWaits } from './arcs';
import { findBranches } from './branches';
import { cutEdges } from './edges';
import { findNetworks } from './networks';
import { profileEdges } from './profiles';
import { indexEdges, measureEdges } from './shapes';
import { TextTable } from './TextTable';
import { buildTurnAutomaton } from './turnAutomaton';
import { bannedSequences, crossoverUturns } from './turnSequences';
import { WayStore } from './WayStore';

export interface GraphStats {
  ways: number;
  junctions: number;
  edges: number;
  restrictions: number;
  /** Those whose members are missing, do not meet, or describe a turn that cannot be made. */
  unusedRestrictions: number;
}

/** Takes roads, turn restrictions and cameras in any order, and builds one graph from them. */
export class GraphBuilder {
  private readonly texts = new TextTable();
  private ways = new WayStore(this.texts);
  private readonly restrictions: TurnRestriction[] = [];
  private readonly cameras: GraphCamera[] = [];

  addWay(way: GraphWay): void {
    this.ways.add(way);
  }

  addRestriction(restriction: TurnRestriction): void {
    this.restrictions.push(restriction);
  }

  addCamera(camera: GraphCamera): void {
    this.cameras.push(camera);
  }

  finish(): { sections: GraphSections; stats: GraphStats } {
    if (this.ways.count === 0) throw new Error('A road graph needs at least one road.');
    const roads = this.buildRoads();
    const bans = this.restrictions.map((restriction) => bannedSequences(roads, restriction));
    const network: RoadNetwork = {
      ...roads,
      edgeBranch: findBranches(roads),
      ...findNetworks(roads),
      ...buildTurnAutomaton(roads, bans.flat().concat(crossoverUturns(roads)), this.texts),
      ...this.texts.pack(),
    };
    const unusedRestrictions = bans.filter((sequences) => sequences.length === 0).length;
    return {
      sections: sectionsOf({
        ...network,
        ...buildHierarchy(network),
        ...buildRoadside(network, this.cameras),
      }),
      stats: {
        ways: roads.wayOsmId.length,
        junctions: roads.junctionFirstArm.length - 1,
        edges: roads.edgeWay.length,
        restrictions: bans.length - unusedRestrictions,
        unusedRestrictions,
      },
    };
  }

  private buildRoads(): RoadGraph {
    const ways = this.ways.sort();
    // Frees the unsorted copy, which is a gigabyte for the UK.
    this.ways = new WayStore(this.texts);
    const cut = { ...ways.arrays, ...cutEdges(ways) };
    const measured = {
      ...cut,
      ...measureEdges(ways, cut),
      edgeBoxes: indexEdges(cut.pointCoordinates, cut),
      arcFlags: flagArcs(cut),
      arcWaitS: timeWaits(cut),
    };
    return { ...measured, ...profileEdges(measured, this.texts), ...this.texts.pack() };
  }
}
