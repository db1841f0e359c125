import {
  type CameraSite,
  formatDistance,
  type GuidanceView,
  isMeasured,
  type PassingPlaceGaps,
  REMOTE_M,
  type RoadVerdict,
  type RouteWarning,
  type Units,
} from '@wide-berth/core';
import { t } from 'i18next';

import type { IconName } from '../../../components/Icon';
import {
  getVerdictSignFace,
  hazardSymbol,
  type SignFace,
  signFace,
} from '../../../components/signs/signMarks';
import type { LabelledAction } from '../../../components/StateMessage';
import type { HazardMark } from '../../../services/map';
import type { Course } from '../../../store/trip/slice';
import type { Tone } from '../../../theme';
import { hazardWording } from '../../../wording/hazards';
import { dotted } from '../../../wording/roadNames';
import { limitName } from '../../../wording/signs';
import { verdictWording } from '../../../wording/verdicts';
import { isStopNext } from '../isStopNext';

/** Anything nearer than this is shown with no distance. */
export const HERE_M = 15;
const WORTH_A_LENGTH_M = 100;

export interface DriveAlert {
  id: string;
  tone: Tone;
  picture: SignFace | Pick<HazardMark, 'symbol'> | { icon: IconName } | { noEntry: true };
  title: string;
  lines: string[];
  limitMph?: number | null;
  actions?: (LabelledAction & { tone: Tone })[];
}

function whereIs(
  { fromM, toM }: { fromM: number; toM: number },
  atM: number,
  units: Units,
): string {
  const leftM = toM - Math.max(fromM, atM);
  const [distance, length] = [formatDistance(fromM - atM, units), formatDistance(leftM, units)];
  if (fromM - atM > HERE_M) {
    return t(`navigation:${leftM > WORTH_A_LENGTH_M ? 'inForDistance' : 'inDistance'}`, {
      distance,
      length,
    });
  }
  return leftM > HERE_M ? t('navigation:forDistance', { distance: length }) : t('navigation:here');
}

export const verdictPicture = (verdict: RoadVerdict): DriveAlert['picture'] =>
  verdict.status === 'restricted' ? getVerdictSignFace(verdict) : { symbol: 'narrows' };

function warningAlert(
  warning: RouteWarning,
  { route, vehicle }: Course,
  view: GuidanceView,
  units: Units,
): DriveAlert {
  const { atM } = view;
  const tone = warning.severity === 'caution' ? 'caution' : 'danger';
  const lines = [whereIs(warning, atM, units)];
  if ('hazard' in warning) {
    const { hazard } = warning;
    const { title } = hazardWording(hazard, route.segments[hazard.firstSegment].widthM);
    const limit = 'limit' in hazard ? hazard.limit : undefined;
    const picture = limit ? signFace(limit) : { symbol: hazardSymbol(hazard) };
    return { id: 'warning', tone, picture, title, lines };
  }

  const { verdict, worstSegment, singleTrackM } = warning.stretch;
  const toChoiceM = warning.choiceM - atM;
  // Once the stop is next, the card above says so.
  if (warning.severity === 'stop' && !isStopNext(view)) {
    lines.push(
      toChoiceM > HERE_M
        ? t('navigation:stopBefore', { distance: formatDistance(toChoiceM, units) })
        : t('navigation:willNotFit'),
    );
  }
  return {
    id: 'warning',
    tone,
    picture: verdictPicture(verdict),
    title:
      tone === 'caution' && singleTrackM > 0
        ? t('roads:verdict.single_track.title')
        : verdictWording(verdict, route.segments[worstSegment], vehicle).title,
    lines,
  };
}

const cameraAlert = (site: CameraSite, atM: number, units: Units): DriveAlert => ({
  id: 'camera',
  tone: 'neutral',
  picture: { icon: 'camera' },
  title: t(`navigation:camera.${site.kind}`),
  lines: [whereIs(site, atM, units)],
  limitMph: site.limitMph,
});

export const createClosureAlert = (distanceM: number, units: Units): DriveAlert => ({
  id: 'closure',
  tone: 'caution',
  picture: { noEntry: true },
  title: t('navigation:closure.title'),
  lines: [whereIs({ fromM: distanceM, toM: distanceM }, 0, units)],
});

function passingAlert({ aheadM, behindM }: PassingPlaceGaps, units: Units): DriveAlert {
  const gaps = dotted(
    aheadM === null
      ? t(`navigation:passing.${behindM === null ? 'unknown' : 'aheadUnknown'}`)
      : t('navigation:passing.ahead', { distance: formatDistance(aheadM, units) }),
    behindM !== null &&
      t('navigation:passing.behind', { distance: formatDistance(behindM, units) }),
  );
  const title = t('navigation:passing.title');
  return {
    id: 'passing',
    tone: 'neutral',
    picture: { icon: 'swap-vertical' },
    title,
    lines: [gaps],
  };
}

function wrongTurnAlert(
  { obstacle: { limit }, aheadM }: NonNullable<GuidanceView['wrongTurn']>,
  units: Units,
): DriveAlert {
  return {
    id: 'warning',
    tone: 'danger',
    picture: signFace(limit),
    title: isMeasured(limit) ? limitName(limit) : t(`roads:limit.${limit.dimension}`),
    lines: [whereIs({ fromM: aheadM, toM: aheadM }, 0, units), t('navigation:stopNow')],
  };
}

/** The banners for this moment of a drive, the most pressing first. */
export function driveAlerts(
  view: GuidanceView,
  course: Course,
  closureM: number | null,
  { units, camerasOn }: { units: Units; camerasOn: boolean },
): DriveAlert[] {
  const { wrongTurn, warning, camera, passingPlaces, signalLost, atM } = view;
  if (wrongTurn) return [wrongTurnAlert(wrongTurn, units)];
  const alerts: DriveAlert[] = [];
  if (warning) alerts.push(warningAlert(warning, course, view, units));
  if (closureM !== null && view.phase === 'following') {
    const distanceM = closureM - atM;
    if (distanceM >= 0 && distanceM <= REMOTE_M) alerts.push(createClosureAlert(distanceM, units));
  }
  if (camera && camerasOn) alerts.push(cameraAlert(camera, atM, units));
  if (signalLost) {
    const title = t('navigation:signalLost');
    alerts.push({ id: 'signal', tone: 'neutral', picture: { icon: 'locate' }, title, lines: [] });
  }
  if (passingPlaces) alerts.push(passingAlert(passingPlaces, units));
  return alerts;
}
