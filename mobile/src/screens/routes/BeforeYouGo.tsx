import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconDisc from '../../components/IconDisc';
import { lineOf } from '../../components/map/routeOverlays';
import RowGroup from '../../components/RowGroup';
import SignRow from '../../components/SignRow';
import LimitRoundel from '../../components/signs/LimitRoundel';
import { signFace } from '../../components/signs/signMarks';
import { useStoreValue } from '../../store/hooks';
import { selectUnits } from '../../store/slices/settings';
import { obstacleName } from '../../wording/obstacles';
import { describeLastMile } from '../../wording/lastMile';
import { distanceInWords } from '../../wording/quantities';
import type { BriefedRoute } from './briefedRoute';
import { barredNoticeOf } from './routeMarks';
import type { Lens } from './useRouteOptions';

interface Props {
  briefed: BriefedRoute;
  lens: Lens;
}

/** The last mile, the passing places and why the direct way is out. Each shows itself on the map. */
const BeforeYouGo = ({ briefed, lens }: Props): ReactElement | null => {
  const { t } = useTranslation('routes');
  const units = useStoreValue(selectUnits);
  const { route, lastMile, passingGap } = briefed;
  const barred = barredNoticeOf(briefed);
  if (!lastMile && !passingGap && !barred) return null;

  return (
    <RowGroup title={t('briefing.title')}>
      {lastMile && (
        <SignRow
          picture={
            <IconDisc icon="flag" tone={lastMile.mileage.narrow > 0 ? 'caution' : 'brand'} />
          }
          title={t('briefing.lastMile.title')}
          detail={describeLastMile(lastMile, route, units)}
          onPress={() => lens.showLine(lineOf(route, lastMile.firstSegment, lastMile.lastSegment))}
        />
      )}
      {passingGap && (
        <SignRow
          picture={<IconDisc icon="swap-horizontal" />}
          title={t('briefing.passing.title')}
          detail={t(`briefing.passing.${passingGap.mappedCount > 0 ? 'gap' : 'unmapped'}`, {
            distance: distanceInWords(passingGap.lengthM, units),
          })}
          onPress={() => lens.showLine(passingGap.ends)}
        />
      )}
      {barred && (
        <SignRow
          picture={<LimitRoundel {...signFace(barred.obstacle.limit)} />}
          title={t('briefing.barred.title')}
          detail={t('briefing.barred.detail', { obstacle: obstacleName(barred.obstacle) })}
          onPress={() => lens.showLine(barred.geometry)}
        />
      )}
    </RowGroup>
  );
};

export default memo(BeforeYouGo);
