import { obstaclesAmong, type PlanNotice } from '@wide-berth/core';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { endGaps } from '../../components/map/routeOverlays';
import Notice from '../../components/Notice';
import { useStoreValue } from '../../store/hooks';
import { selectUnits } from '../../store/slices/settings';
import { obstaclesExplained } from '../../wording/obstacles';
import { distanceInWords } from '../../wording/quantities';
import { roadName } from '../../wording/roadNames';
import type { BriefedRoute } from './briefedRoute';
import type { Lens } from './useRouteOptions';

/** A shorter gap is a drive or a forecourt, and the dotted line on the map is enough. */
const TOLD_GAP_M = 100;

interface Props {
  briefed: BriefedRoute;
  lens: Lens;
}

/** Wherever the routes fall short of what was asked for. */
const PlanNotices = ({ briefed, lens }: Props): ReactElement => {
  const { t } = useTranslation('routes');
  const units = useStoreValue(selectUnits);
  const included = useStoreValue((state) => state.journey.included);
  const { route, offer } = briefed;
  const obstacles = obstaclesAmong(briefed.stretches);
  const allBlocked = offer.candidates.every(({ verdict }) => verdict === 'blocked');
  const trouble = allBlocked ? 'blocked' : route.verdict === 'blocked' ? 'conflict' : 'tooNarrow';

  const getIncludedLabel = (wayId: string): string | undefined =>
    included.find(({ osmWayId }) => osmWayId === wayId)?.label;

  const wordsFor = (notice: PlanNotice): ComponentProps<typeof Notice> | null => {
    switch (notice.code) {
      case 'include_dropped': {
        const label = getIncludedLabel(notice.osmWayId) ?? t('notice.thatRoad');
        return {
          title: t('notice.dropped', { road: label }),
          message: t(`notice.droppedBecause.${notice.cause}`),
        };
      }
      case 'avoid_impossible':
        return { message: t(`notice.avoidImpossible.${notice.avoid}`) };
      case 'uturn_needed':
        return { message: t('notice.uturn') };
      case 'road_closed': {
        const road = route.segments.find(({ osmWayId }) => osmWayId === notice.osmWayId);
        if (road) return { tone: 'danger', message: t('notice.closed', { road: roadName(road) }) };
        const label = getIncludedLabel(notice.osmWayId) ?? t('notice.aRoad');
        return { message: t('notice.closedOffRoute', { road: label }) };
      }
      default:
        return null;
    }
  };

  return (
    <>
      {obstacles.length > 0 && (
        <Notice
          tone="danger"
          title={t(`notice.${trouble}`)}
          message={obstaclesExplained(obstacles, route, offer.vehicle)}
          action={{
            label: t('notice.show'),
            onPress: () => lens.inspect(obstacles[0], obstacles[0].worstSegment),
          }}
        />
      )}
      {offer.notices
        .map(wordsFor)
        .map((words, index) => words && <Notice key={index} {...words} />)}
      {endGaps(route, offer.plan)
        .filter(({ lengthM }) => lengthM > TOLD_GAP_M)
        .map(({ end, lengthM }) => (
          <Notice
            key={end}
            tone="neutral"
            icon="ellipsis-horizontal"
            message={t(`notice.gap.${end}`, { distance: distanceInWords(lengthM, units) })}
          />
        ))}
    </>
  );
};

export default memo(PlanNotices);
