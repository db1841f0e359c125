import type { LonLat, PlanNotice, RoutesRequest } from '@wide-berth/core';

import type { Course, GeometryForm, Path, VehicleView } from '../plan/path';
import { camerasAlong } from './cameras';
import { measureDrive, toOnePlace } from './drive';
import { JsonWriter } from './jsonWriter';
import { OVERVIEW_TOLERANCE, traceLine, writeLine } from './line';
import { limitsNear } from './nearbyLimits';
import { writePassingPlaces } from './passingPlaces';
import type { DescribedGraph } from './roadside';
import { writeSegments } from './segments';
import { stepsOf } from './steps/stepsOf';

export interface FoundPlan {
  graph: DescribedGraph;
  request: RoutesRequest;
  view: VehicleView;
  paths: readonly Path[];
  notices: readonly PlanNotice<LonLat[] | string>[];
  geometry: GeometryForm;
}

const out = new JsonWriter();

function writeCandidate(
  { graph, request, view, geometry }: FoundPlan,
  path: Path,
  index: number,
): void {
  const { plan } = request;
  const drive = measureDrive(graph, path);
  const line = traceLine(graph, path);

  out.openObject({
    id: `${plan.id}-${index + 1}`,
    planId: plan.id,
    distanceM: toOnePlace(drive.atM[path.arcs.length]),
    steps: stepsOf(drive, view, [plan.destLon, plan.destLat]),
    cameras: camerasAlong(drive),
  });
  writeLine(out.syntax(',"geometry":'), line.coordinates, geometry);
  const times = writeSegments(out.syntax(',"segments":'), drive, path, line, view);
  out.syntax(',"durationS":').value(times.durationS);
  out.syntax(',"trafficDurationS":').value(times.trafficDurationS);
  writePassingPlaces(out.syntax(',"passingPlaces":'), drive);

  out.syntax(',"nearbyLimits":[');
  for (const { obstacle, course } of limitsNear(graph, path, view)) {
    writeLine(
      out.openObject(obstacle).syntax(',"geometry":'),
      traceLine(graph, course).coordinates,
      geometry,
    );
    out.syntax('},');
  }
  out.endList().syntax('},');
}

/** A RoutesResponse as UTF-8 JSON. */
export function writePlan(found: FoundPlan): Uint8Array {
  out.restart().syntax('{"candidates":[');
  found.paths.forEach((path, index) => writeCandidate(found, path, index));
  return out.endList().syntax(',"notices":').value(found.notices).syntax('}').finished();
}

/** A course that is only to be glanced at, so its line is coarse. */
export function pathLine(
  graph: DescribedGraph,
  course: Course,
  form: GeometryForm,
): LonLat[] | string {
  writeLine(out.restart(), traceLine(graph, course, OVERVIEW_TOLERANCE).coordinates, form);
  return JSON.parse(out.bytes.toString('latin1', 0, out.length));
}
