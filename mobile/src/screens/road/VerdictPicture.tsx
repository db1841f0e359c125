import type { RoadVerdict } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';

import Icon from '../../components/Icon';
import StatusSwatch from '../../components/map/StatusSwatch';
import LimitRoundel from '../../components/signs/LimitRoundel';
import { getVerdictSignFace } from '../../components/signs/signMarks';

/** The sign that bars the vehicle, or else the road's line as the map draws it. */
const VerdictPicture = ({ verdict }: { verdict: RoadVerdict | null }): ReactElement => {
  if (!verdict) return <Icon name="boat" size={26} ink="brand" />;
  if (verdict.status !== 'restricted') return <StatusSwatch status={verdict.status} />;
  return <LimitRoundel {...getVerdictSignFace(verdict)} />;
};

export default memo(VerdictPicture);
