import type { RoadGraph } from '../graph/layout';
import { directionOf, parseText } from '../graph/read';
import { type Pace, PACES } from './bounds';
import { floorPrice, type Price } from './price';
import { profileOf, type RoadProfile } from './profile';

/** A graph's profiles and their floor prices, each worked out when it is first met. */
export class ProfileTable {
  private readonly profiles: (RoadProfile | undefined)[];
  private readonly floors: (Price | undefined)[];

  constructor(private readonly graph: RoadGraph) {
    this.profiles = Array.from({ length: graph.profileFacts.length });
    this.floors = Array.from({ length: 2 * graph.profileFacts.length * PACES.length });
  }

  profileOf(arc: number): RoadProfile {
    const id = this.graph.edgeProfile[arc >> 1];
    return (this.profiles[id] ??= this.read(id));
  }

  floorOf(arc: number, pace: Pace): Price {
    const row = PACES.indexOf(pace) * this.profiles.length + this.graph.edgeProfile[arc >> 1];
    const key = 2 * row + (arc & 1);
    return (this.floors[key] ??= floorPrice(this.profileOf(arc), directionOf(arc), pace));
  }

  /** Restores the fields that JSON left out, since the rules run fastest on objects of one shape. */
  private read(id: number): RoadProfile {
    const stored = parseText<RoadProfile>(this.graph, this.graph.profileFacts[id]);
    return profileOf(stored, {}, stored);
  }
}
