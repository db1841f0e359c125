import type { OsmNode, OsmRelation, OsmWay, Tags } from './elements';

/** Shared by every untagged element, so that one comparison tells them apart. */
export const NO_TAGS: Tags = Object.freeze({});

/** A source may skip the kinds of element that have no handler. */
export interface OsmVisitor {
  node?(node: OsmNode): void;
  way?(way: OsmWay): void;
  relation?(relation: OsmRelation): void;
  /** Called with each further number of bytes passed. Reading waits for it. */
  progress?(bytes: number): Promise<void>;
}

/** Map data that can be read several times over. Its elements may come in any order. */
export interface OsmSource {
  sizeBytes: number;
  /** When the data was taken from OpenStreetMap. */
  date: Date;
  read(visitor: OsmVisitor): Promise<void>;
}

/** One file format's part of a source. Not every file states its date. */
export type FormatReader = Pick<OsmSource, 'read'> & { date: Date | null };

export interface OsmElements {
  nodes: readonly OsmNode[];
  ways: readonly OsmWay[];
  relations?: readonly OsmRelation[];
}

export function sourceOf({ nodes, ways, relations = [] }: OsmElements, date: Date): OsmSource {
  return {
    sizeBytes: 0,
    date,
    async read(visitor) {
      for (const node of nodes) visitor.node?.(node);
      for (const way of ways) visitor.way?.(way);
      for (const relation of relations) visitor.relation?.(relation);
    },
  };
}
