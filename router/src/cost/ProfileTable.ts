import type { RoadGraph } from '../graph/layout';
import { directionOf, parseText } from '../graph/read';
import { type Pace, PACES } from './bounds';
import { floorPrice, type Price } from './price';
import type { RoadProfile } from './profile';

/** A graph's profiles and their floor prices, each worked out when it is first met. */
export class ProfileTable {
  private readonly profiles = new Map<number, RoadProfile>();
  private readonly floors = new Map<number, Price>();

  constructor(private readonly graph: RoadGraph) {}

  profileOf(arc: number): RoadProfile {
    const id = this.graph.edgeProfile[arc >> 1];
    let profile = this.profiles.get(id);
    if (!profile) {
      profile = parseText<RoadProfile>(this.graph, this.graph.profileFacts[id]);
      this.profiles.set(id, profile);
    }
    return profile;
  }

  floorOf(arc: number, pace: Pace): Price {
    const directed = 2 * this.graph.edgeProfile[arc >> 1] + (arc & 1);
    const key = directed * PACES.length + PACES.indexOf(pace);
    let floor = this.floors.get(key);
    if (!floor) {
      floor = floorPrice(this.profileOf(arc), directionOf(arc), pace);
      this.floors.set(key, floor);
    }
    return floor;
  }
}
