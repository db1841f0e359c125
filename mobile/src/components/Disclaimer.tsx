import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Row from './Row';
import RowGroup from './RowGroup';

const POINTS = [
  ['signs', 'warning'],
  ['gaps', 'help-circle'],
  ['clearance', 'hand-left'],
  ['size', 'resize'],
] as const;

const Disclaimer = (): ReactElement => {
  const { t } = useTranslation('onboarding', { keyPrefix: 'disclaimer' });
  return (
    <RowGroup title={t('title')}>
      {POINTS.map(([point, icon]) => (
        <Row
          key={point}
          icon={icon}
          tone="caution"
          label={t(`${point}.label`)}
          hint={t(`${point}.hint`)}
        />
      ))}
    </RowGroup>
  );
};

export default memo(Disclaimer);
