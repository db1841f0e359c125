import {
  flaggedStretches,
  isMeasured,
  mayAllowAccess,
  obstaclesAmong,
  type FlaggedStretch,
  type Obstacle,
  type RouteCandidate,
  type Vehicle,
} from '@wide-berth/core';
import { t } from 'i18next';

import type { Question } from '../components/prompts/usePrompts';
import { roadInSentence, spaced } from './roadNames';
import { banName, limitName } from './signs';
import { verdictWording } from './verdicts';

/** `Height limit 3.5 m (11'5") on Mill Lane` */
export function stretchAsObstacle(
  stretch: FlaggedStretch,
  route: RouteCandidate,
  vehicle: Vehicle,
): string {
  const road = route.segments[stretch.worstSegment];
  const { title } = verdictWording(stretch.verdict, road, vehicle);
  return t('routes:card.obstacle', { sign: title, road: roadInSentence(road) });
}

export const obstacleName = ({ limit, ban, name }: Obstacle): string =>
  t('routes:card.obstacle', {
    sign: limit && isMeasured(limit) ? limitName(limit) : banName(ban ?? {}),
    road: roadInSentence({ name }),
  });

/** The first of a route's obstacles in full, and how many follow. */
export function obstaclesExplained(
  [first, ...rest]: readonly FlaggedStretch[],
  route: RouteCandidate,
  vehicle: Vehicle,
): string {
  return spaced(
    `${stretchAsObstacle(first, route, vehicle)}.`,
    verdictWording(first.verdict, route.segments[first.worstSegment], vehicle).detail,
    mayAllowAccess(first, route) && t('routes:notice.checkAccess'),
    rest.length > 0 && t('routes:notice.more', { count: rest.length }),
  );
}

/** What to ask before setting off along a route now. Null when nothing on it bars the vehicle. */
export function obstacleQuestion(route: RouteCandidate, vehicle: Vehicle): Question | null {
  const obstacles = obstaclesAmong(flaggedStretches(route, vehicle, Date.now()));
  if (obstacles.length === 0) return null;
  return {
    icon: 'warning',
    tone: 'danger',
    title: t(route.verdict === 'blocked' ? 'routes:start.blocked' : 'routes:start.tooNarrow'),
    message: spaced(
      obstaclesExplained(obstacles, route, vehicle),
      obstacles[0].impassable && t('routes:start.willStop'),
    ),
    confirmLabel: t('routes:start.anyway'),
  };
}
