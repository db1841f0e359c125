import { GraphBuilder, type GraphSections } from '@wide-berth/router';

import { type OsmElements, type OsmSource, sourceOf } from './osm/source';
import { readMap } from './readMap';

/** The import's road graph alone, with no database, tiles or places. */
export async function graphFromSources(sources: readonly OsmSource[]): Promise<GraphSections> {
  const builder = new GraphBuilder();
  await readMap(sources, { roadSink: builder });
  return builder.finish().sections;
}

export const graphFromElements = (
  elements: OsmElements,
  date = new Date(),
): Promise<GraphSections> => graphFromSources([sourceOf(elements, date)]);
