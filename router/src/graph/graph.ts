import { BOUND_NAMES, type BoundName } from '../cost/bounds';
import { ROADSIDE_LAYOUT } from '../describe';
import { sharedCopy } from './arrays';
import {
  type ArraysOf,
  HIERARCHY_LAYOUT,
  NETWORK_LAYOUT,
  ROAD_LAYOUT,
  TURN_LAYOUT,
} from './layout';

/** Raise it when the layout changes, and when any cost falls, since the bounds are stored. */
export const GRAPH_FORMAT_VERSION = 1;

const BOUND_LAYOUT = Object.fromEntries(BOUND_NAMES.map((name) => [name, Int32Array])) as Record<
  BoundName,
  Int32ArrayConstructor
>;

const GRAPH_LAYOUT = {
  ...ROAD_LAYOUT,
  ...NETWORK_LAYOUT,
  ...TURN_LAYOUT,
  ...HIERARCHY_LAYOUT,
  ...BOUND_LAYOUT,
  ...ROADSIDE_LAYOUT,
};

export type Graph = ArraysOf<typeof GRAPH_LAYOUT>;

/** A graph as it is stored and handed to workers: each array's memory, by name. */
export type GraphSections = Record<string, SharedArrayBuffer>;

export function sectionsOf(graph: Graph): GraphSections {
  const arrays = { format: sharedCopy(Uint32Array, [GRAPH_FORMAT_VERSION]), ...graph };
  return Object.fromEntries(
    Object.entries(arrays).map(([name, array]) => [name, array.buffer as SharedArrayBuffer]),
  );
}

/** Lays typed views over the sections, without copying them. */
export function openGraph(sections: GraphSections): Graph {
  const [format] = sections.format ? new Uint32Array(sections.format) : [];
  if (format !== GRAPH_FORMAT_VERSION) {
    throw new Error(
      `The road graph has format ${format ?? 'unknown'}, and this release reads format ` +
        `${GRAPH_FORMAT_VERSION}. Import the map again.`,
    );
  }
  const layout: Record<string, new (buffer: SharedArrayBuffer) => unknown> = GRAPH_LAYOUT;
  const arrays = Object.entries(layout).map(([name, type]) => {
    if (!sections[name]) throw new Error(`The road graph lacks ${name}. Import the map again.`);
    return [name, new type(sections[name])];
  });
  return Object.fromEntries(arrays);
}
