import type { PlannedRoute, RouteSegment, Vehicle } from '../model';
import { classSpeedLimitMph, speedLimitFor } from '../rules';
import { countUpTo } from './measuredLine';
import type { Prompt } from './prompt';

const CAMERA_ALERT_M = 400;
/** Cameras this close, such as one for each lane, are one site. */
const SAME_SITE_M = 60;
/** A zone carries on across a roundabout or bridge that the mapper left out of it. */
const SAME_ZONE_M = 500;

/** A camera, or a whole average-speed zone. */
export interface CameraSite {
  kind: 'camera' | 'zone';
  /** Its cameras and ways, by which it is known again on another route. */
  ids: string[];
  fromM: number;
  toM: number;
  /** The limit there for this vehicle. */
  limitMph: number | null;
}

export function cameraSites(
  { segments, cameras }: PlannedRoute,
  vehicle: Vehicle,
  segmentStartsM: readonly number[],
): CameraSite[] {
  const limitOn = (road: RouteSegment): number | null =>
    speedLimitFor(road, vehicle, road.direction);
  const sites: CameraSite[] = [];

  segments.forEach((segment, index) => {
    if (!segment.averageSpeedZone) return;
    const [fromM, toM] = segmentStartsM.slice(index, index + 2);
    const id = `way ${segment.osmWayId}`;
    const zone = sites[sites.length - 1];
    if (zone && fromM - zone.toM <= SAME_ZONE_M) {
      zone.toM = toM;
      zone.ids.push(id);
    } else {
      sites.push({ kind: 'zone', ids: [id], fromM, toM, limitMph: limitOn(segment) });
    }
  });

  for (const { id, atM, limitMph } of cameras) {
    const site = sites.find(
      ({ fromM, toM }) => atM >= fromM - SAME_SITE_M && atM <= toM + SAME_SITE_M,
    );
    if (site) {
      site.ids.push(id);
      continue;
    }
    const road = segments[Math.min(segments.length, countUpTo(segmentStartsM, atM, Number)) - 1];
    const roadMph = limitOn(road);
    sites.push({
      kind: 'camera',
      ids: [id],
      fromM: atM,
      toM: atM,
      limitMph: limitMph
        ? Math.min(limitMph, roadMph ?? classSpeedLimitMph(road, vehicle))
        : roadMph,
    });
  }
  return sites.sort((a, b) => a.fromM - b.fromM);
}

export const isInAlertRange = ({ fromM, toM }: CameraSite, atM: number): boolean =>
  atM >= fromM - CAMERA_ALERT_M && atM <= toM;

/** Alerts for the sites that have come into range, and the ids alerted so far on the trip. */
export function cameraPrompts(
  sites: readonly CameraSite[],
  alerted: string[],
  atM: number,
): [string[], Prompt[]] {
  const prompts: Prompt[] = [];
  for (const site of sites) {
    if (!isInAlertRange(site, atM) || site.ids.some((id) => alerted.includes(id))) continue;
    alerted = [...alerted, ...site.ids];
    const what = site.kind === 'zone' ? 'Average speed check' : 'Speed camera';
    prompts.push({
      kind: 'camera',
      topic: `camera ${site.ids[0]}`,
      text: `${what} ahead.${site.limitMph ? ` The limit is ${site.limitMph}.` : ''}`,
      staleAtM: site.toM,
    });
  }
  return [alerted, prompts];
}
