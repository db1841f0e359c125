/** Any key may be absent. */
export type Tags = Readonly<Record<string, string | undefined>>;

export type ElementType = 'node' | 'way' | 'relation';

export interface OsmNode {
  id: number;
  lon: number;
  lat: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  nodeIds: number[];
  tags: Tags;
}

export interface OsmMember {
  type: ElementType;
  ref: number;
  role: string;
}

export interface OsmRelation {
  id: number;
  members: OsmMember[];
  tags: Tags;
}
