import { AVOIDABLES } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Copy from '../../components/Copy';
import Pill from '../../components/Pill';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { avoidableToggled } from '../../store/slices/journey';
import Section from './Section';

const JourneyExtras = (): ReactElement => {
  const { t } = useTranslation('routes');
  const dispatch = useStoreDispatch();
  const avoid = useStoreValue((state) => state.journey.avoid);
  return (
    <>
      <Section title={t('avoid.title')}>
        {AVOIDABLES.map((avoidable) => (
          <Pill
            key={avoidable}
            label={t(`avoid.${avoidable}`)}
            icon={avoid.includes(avoidable) ? 'checkmark' : undefined}
            checked={avoid.includes(avoidable)}
            onPress={() => dispatch(avoidableToggled(avoidable))}
          />
        ))}
      </Section>
      <Copy variant="caption" ink="muted">
        {t('disclaimer')}
      </Copy>
    </>
  );
};

export default memo(JourneyExtras);
