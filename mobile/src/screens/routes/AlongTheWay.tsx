import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import { useStoreValue } from '../../store/hooks';
import { selectUnits } from '../../store/slices/settings';
import type { BriefedRoute } from './briefedRoute';
import FlagRow from './FlagRow';
import { gravestFlags } from './flags';
import type { Lens } from './useRouteOptions';

const FIRST_ROWS = 8;
const MORE_ROWS = 40;

interface Props {
  briefed: BriefedRoute;
  lens: Lens;
}

const AlongTheWay = ({ briefed, lens }: Props): ReactElement | null => {
  const { t } = useTranslation('routes');
  const units = useStoreValue(selectUnits);
  const [shown, setShown] = useState(FIRST_ROWS);
  const total = briefed.stretches.length + briefed.hazards.length;
  if (total === 0) return null;

  return (
    <RowGroup
      title={t('along.title')}
      footnote={total > shown ? t('along.partial', { shown, total }) : undefined}
    >
      {gravestFlags(briefed, shown).map((flag, index) => (
        <FlagRow key={index} flag={flag} briefed={briefed} units={units} lens={lens} />
      ))}
      {total > shown && (
        <Button look="quiet" label={t('along.more')} onPress={() => setShown(shown + MORE_ROWS)} />
      )}
    </RowGroup>
  );
};

export default memo(AlongTheWay);
