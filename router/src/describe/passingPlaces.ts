import { Mark } from '../graph/layout';
import { pointOffsetsM } from './arcShape';
import { type Drive, reachedAtM, tenths } from './drive';
import type { JsonWriter } from './jsonWriter';

export function writePassingPlaces(out: JsonWriter, drive: Drive): void {
  const { graph, arcs } = drive;
  const { pointMarks, pointCoordinates, edgeFirstPoint, edgeLastPoint } = graph;
  const { passingPlace } = Mark;
  out.syntax('[');
  for (let at = 0; at < arcs.length; at++) {
    const arc = arcs[at];
    if (!(graph.edgeMarks[arc >> 1] & passingPlace)) continue;
    const first = edgeFirstPoint[arc >> 1];
    const last = edgeLastPoint[arc >> 1];
    const offsetsM = pointOffsetsM(graph, arc);
    for (let i = at === 0 ? 0 : 1; i <= last - first; i++) {
      const point = arc & 1 ? last - i : first + i;
      if (!(pointMarks[point] & passingPlace)) continue;
      const atM = reachedAtM(drive, at, offsetsM[i]);
      if (atM === null) continue;
      out.syntax('{"lat":').decimal(pointCoordinates[2 * point + 1], 6);
      out.syntax(',"lon":').decimal(pointCoordinates[2 * point], 6);
      out.syntax(',"atM":').decimal(tenths(atM), 1).syntax('},');
    }
  }
  out.endList();
}
