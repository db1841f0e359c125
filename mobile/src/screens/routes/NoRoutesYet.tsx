import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import LocationPrompt from '../../components/LocationPrompt';
import StateMessage, { type LabelledAction } from '../../components/StateMessage';
import type { PlanMode } from '../../store/planning/planRoutes';
import type { RoutePlanning } from './useRoutePlanning';

/** Why there is nothing to compare, and the way forward. */
const NoRoutesYet = ({
  hindrance,
  retry,
  mode,
}: RoutePlanning & { mode: PlanMode }): ReactElement => {
  const { t } = useTranslation(['routes', 'common']);
  const navigation = useNavigation();
  const tryAgain = { label: t('common:retry'), onPress: retry };
  const choose = (purpose: 'start' | 'destination'): LabelledAction => ({
    label: t(`state.choose.${purpose}`),
    onPress: () => navigation.navigate('Search', { purpose }),
  });

  switch (hindrance) {
    case 'planning':
      return <StateMessage state="loading" title={t('state.planning')} />;
    case 'locating':
      return <StateMessage state="loading" title={t('state.locating')} action={choose('start')} />;
    case 'noStart':
      return (
        <>
          <StateMessage
            state="empty"
            icon="locate"
            title={t('state.noStart')}
            action={choose('start')}
          />
          <LocationPrompt />
        </>
      );
    case 'offline':
      return (
        <StateMessage
          state="error"
          icon="cloud-offline-outline"
          title={t(`state.offline.${mode}`)}
          message={t('common:failure.offline.message')}
          action={tryAgain}
        />
      );
    default: {
      const passing = hindrance === 'timeout' || hindrance === 'busy' || hindrance === 'failed';
      return (
        <StateMessage
          state="error"
          title={t(`common:failure.${hindrance}.title`)}
          message={t(`common:failure.${hindrance}.message`)}
          action={passing || mode === 'enroute' ? tryAgain : choose('destination')}
        />
      );
    }
  }
};

export default memo(NoRoutesYet);
