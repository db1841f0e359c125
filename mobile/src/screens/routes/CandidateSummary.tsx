import {
  formatDistance,
  formatDuration,
  obstaclesAmong,
  travelTimeS,
  type CandidateVerdict,
} from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../components/Badge';
import Copy from '../../components/Copy';
import type { IconName } from '../../components/Icon';
import StatusSwatch from '../../components/map/StatusSwatch';
import { useLargeText } from '../../hooks/useTextScale';
import { useStoreValue } from '../../store/hooks';
import { selectUnits } from '../../store/slices/settings';
import { space, type Tone } from '../../theme';
import {
  COUNTED_STATUSES,
  describeTightestPoints,
  excludedRoadsUsed,
  isDelayed,
  tradeSentence,
  trafficNote,
  viaRoads,
} from '../../wording/candidates';
import { describeHazardCounts } from '../../wording/hazards';
import { stretchAsObstacle } from '../../wording/obstacles';
import { dotted } from '../../wording/roadNames';
import type { BriefedRoute } from './briefedRoute';
import { isSeriousHazard } from './flags';
import MileageBar from './MileageBar';

const BADGES: Record<CandidateVerdict, { tone: Tone; icon: IconName }> = {
  ok: { tone: 'good', icon: 'checkmark-circle' },
  caution: { tone: 'caution', icon: 'warning' },
  blocked: { tone: 'danger', icon: 'close-circle' },
};

/** What a candidate's card says. */
const CandidateSummary = ({ briefed }: { briefed: BriefedRoute }): ReactElement => {
  const { t } = useTranslation('routes');
  const units = useStoreValue(selectUnits);
  const { route, offer } = briefed;
  const [obstacle] = obstaclesAmong(briefed.stretches);
  const excluded = excludedRoadsUsed(route, offer.plan.excludeWayIds);
  const hazards = describeHazardCounts(briefed.hazards.filter(isSeriousHazard)).join(', ');
  const via = viaRoads(route);
  const largeText = useLargeText();
  const badge = <Badge label={t(`verdict.${route.verdict}`)} {...BADGES[route.verdict]} />;
  const merits = dotted(
    briefed.fewestNarrowMiles && t(`card.fewestNarrowMiles.${units}`),
    briefed.quickest && t('card.quickest'),
  );

  return (
    <>
      <View>
        <View style={styles.line}>
          <Copy variant="title">{formatDuration(travelTimeS(route))}</Copy>
          {largeText && badge}
          <Copy variant="caption" ink="muted" style={styles.grow}>
            {`${formatDistance(route.distanceM, units)} · `}
            <Copy
              variant={isDelayed(route) ? 'label' : 'caption'}
              ink={isDelayed(route) ? 'danger' : 'muted'}
            >
              {trafficNote(route)}
            </Copy>
          </Copy>
          {!largeText && badge}
        </View>
        <View style={styles.line}>
          {merits !== '' && (
            <Copy variant="label" ink="brand">
              {merits}
            </Copy>
          )}
          {via !== null && (
            <Copy variant="caption" ink="muted">
              {via}
            </Copy>
          )}
        </View>
      </View>
      <Copy ink={obstacle ? 'danger' : 'plain'} style={styles.trade}>
        {obstacle
          ? stretchAsObstacle(obstacle, route, offer.vehicle)
          : tradeSentence(briefed.trade, units)}
      </Copy>
      {hazards !== '' && (
        <Copy variant="label" ink="caution">
          {t('card.hazards', { hazards })}
        </Copy>
      )}
      {excluded !== null && (
        <Copy variant="label" ink="caution">
          {excluded}
        </Copy>
      )}
      <MileageBar mileage={briefed.mileage} units={units} />
      <View style={[styles.line, styles.counts]}>
        {COUNTED_STATUSES.map((status) => {
          const count = route[`${status}Count`];
          return (
            <View key={status} style={styles.count}>
              <StatusSwatch status={status} />
              <Copy
                variant={count > 0 ? 'label' : 'caption'}
                ink={count > 0 ? 'plain' : 'muted'}
                style={styles.shrink}
              >
                {t(`card.${status}`, { count })}
              </Copy>
            </View>
          );
        })}
      </View>
      <Copy variant="caption" ink="muted">
        {describeTightestPoints(briefed.tightest)}
      </Copy>
    </>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.s },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  trade: { fontSize: 14, fontWeight: '500' },
  counts: { justifyContent: 'space-between' },
  count: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
});

export default memo(CandidateSummary);
