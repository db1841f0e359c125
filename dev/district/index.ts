import { toOsmXml } from '../support/osmXml';
import { drawCountryside } from './countryside';
import { Drawing } from './Drawing';
import { drawLanes } from './lanes';
import { drawMainRoads } from './mainRoads';
import { drawTown } from './town';

/** The fictional district of Market Sample as an `.osm` file. It is the same every time. */
export function sampleDistrictXml(): string {
  const map = new Drawing();
  for (const draw of [drawTown, drawMainRoads, drawLanes, drawCountryside]) draw(map);
  return toOsmXml({ nodes: map.nodes, ways: map.ways, relations: map.relations });
}
