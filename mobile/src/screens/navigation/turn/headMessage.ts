import { formatDistance, type GuidanceView, type Units } from '@wide-berth/core';
import { t } from 'i18next';

import { isConnectionFailure, type BackendFailure } from '../../../services/backend';
import type { Course } from '../../../store/trip/slice';
import { dotted } from '../../../wording/roadNames';
import { HERE_M } from '../alerts/driveAlerts';
import { isStopNext } from '../isStopNext';
import type { HeadMessage } from './MessageCard';

interface Replanning {
  failure: BackendFailure | null;
  blocked: boolean;
}

function offRouteMessage({ failure, blocked }: Replanning): HeadMessage {
  if (blocked) {
    const lines = [t('navigation:blocked.message')];
    return { tone: 'danger', icon: 'hand-left', title: t('navigation:blocked.title'), lines };
  }
  const title = t('navigation:offRoute.title');
  if (!failure) {
    return {
      tone: 'neutral',
      icon: 'git-branch',
      title,
      lines: [t('navigation:offRoute.finding')],
    };
  }
  const cause = isConnectionFailure(failure)
    ? t('navigation:offRoute.advice')
    : t(`navigation:offRoute.cause.${failure === 'area_too_large' ? 'failed' : failure}`);
  return {
    tone: 'caution',
    icon: 'cloud-offline',
    title,
    lines: [t('navigation:offRoute.failed'), cause],
  };
}

function createStopMessage(toJunctionM: number, units: Units): HeadMessage {
  const isAhead = toJunctionM > HERE_M;
  return {
    tone: 'danger',
    icon: 'hand-left',
    title: isAhead
      ? t('navigation:stop.title', { distance: formatDistance(toJunctionM, units) })
      : t('navigation:blocked.title'),
    lines: [t(isAhead ? 'navigation:stop.lastJunction' : 'navigation:willNotFit')],
  };
}

/** What the top of the screen says in place of a turn, or null while following the route. */
export function headMessage(
  view: GuidanceView,
  { route, destinationLabel }: Course,
  replanning: Replanning,
  units: Units,
): HeadMessage | null {
  switch (view.phase) {
    case 'following':
      if (!view.wrongTurn && view.warning && isStopNext(view)) {
        return createStopMessage(view.warning.choiceM - view.atM, units);
      }
      return (
        view.wrongTurn && {
          tone: 'neutral',
          icon: 'git-branch',
          title: t('navigation:wrongTurn'),
          lines: [],
        }
      );
    case 'offRoute':
      return offRouteMessage(replanning);
    case 'joining': {
      const { roadName, roadRef } = route.steps[0];
      const lines = [dotted(formatDistance(view.toStartM, units), roadName ?? roadRef)];
      return { tone: 'brand', icon: 'navigate', title: t('navigation:join'), lines };
    }
    case 'arrived':
      return {
        tone: 'good',
        icon: 'flag',
        title: t('navigation:arrival.title'),
        lines: [destinationLabel],
      };
  }
}
