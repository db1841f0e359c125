import { formatDistance, formatMetres, type FlaggedStretch, type Units } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import SignRow from '../../components/SignRow';
import HazardTriangle from '../../components/signs/HazardTriangle';
import { hazardSymbol } from '../../components/signs/signMarks';
import { hazardWording } from '../../wording/hazards';
import { dotted, roadName } from '../../wording/roadNames';
import { verdictWording } from '../../wording/verdicts';
import VerdictPicture from '../road/VerdictPicture';
import type { BriefedRoute } from './briefedRoute';
import type { Flag } from './flags';
import type { Lens } from './useRouteOptions';

const AT_START_M = 20;

interface Props {
  flag: Flag;
  briefed: BriefedRoute;
  units: Units;
  lens: Lens;
}

/** Such a stretch goes by that name, whatever its one worst point is. */
const isMostlySingleTrack = ({ singleTrackM, lengthM, impassable }: FlaggedStretch): boolean =>
  singleTrackM > lengthM / 2 && !impassable;

const FlagRow = ({ flag, briefed: { route, offer }, units, lens }: Props): ReactElement => {
  const { t } = useTranslation(['routes', 'roads']);
  const index = 'kind' in flag ? flag.firstSegment : flag.worstSegment;
  const road = route.segments[index];
  const inspect = (): void => lens.inspect(flag, index);
  const where = dotted(
    flag.atM < AT_START_M
      ? t('along.atStart')
      : t('along.after', { distance: formatDistance(flag.atM, units) }),
    roadName(road),
  );

  if ('kind' in flag) {
    const { title, detail } = hazardWording(flag, road.widthM);
    const matters = flag.kind === 'tidal' || flag.kind === 'tight_fit';
    return (
      <SignRow
        picture={<HazardTriangle symbol={hazardSymbol(flag)} />}
        title={title}
        detail={dotted(where, matters && detail)}
        onPress={inspect}
      />
    );
  }

  const { verdict } = flag;
  const title = isMostlySingleTrack(flag)
    ? t('roads:verdict.single_track.title')
    : verdictWording(verdict, road, offer.vehicle).title;
  const distance = formatDistance(flag.lengthM, units);
  return (
    <SignRow
      picture={<VerdictPicture verdict={verdict} />}
      title={flag.status === 'restricted' ? title : t('along.forLength', { title, distance })}
      detail={dotted(
        where,
        'widthM' in verdict &&
          t('along.narrowest', { width: formatMetres(verdict.widthM, 'down') }),
      )}
      onPress={inspect}
    />
  );
};

export default memo(FlagRow);
