import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import type { JourneyEnd } from '../../store/slices/journey';
import type { Tone } from '../../theme';
import type { SpotChoice } from './useSpotChoice';

interface Props {
  spot: JourneyEnd;
  icon: IconName;
  tone?: Tone;
  hint?: string;
  choice: SpotChoice;
}

const SpotRow = ({ spot, icon, tone, hint = spot.address, choice }: Props): ReactElement => {
  const { t } = useTranslation('common');
  return (
    <Row
      label={spot.label}
      hint={hint}
      icon={icon}
      tone={tone}
      onPress={() => choice.choose(spot)}
      trailing={
        <RoundButton
          icon="ellipsis-vertical"
          ink="muted"
          label={t('optionsFor', { name: spot.label })}
          onPress={() => choice.offerUses(spot)}
        />
      }
    />
  );
};

export default memo(SpotRow);
