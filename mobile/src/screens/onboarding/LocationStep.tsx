import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import StateMessage from '../../components/StateMessage';
import { useLocationPermission } from '../../hooks/useLocation';
import { useStoreDispatch } from '../../store/hooks';
import { onboardingFinished } from '../../store/slices/lifecycle';

const LocationStep = (): ReactElement => {
  const { t } = useTranslation('onboarding', { keyPrefix: 'location' });
  const dispatch = useStoreDispatch();
  const { request } = useLocationPermission();
  const [asking, setAsking] = useState(false);
  const finish = (): void => void dispatch(onboardingFinished());
  const ask = (): void => {
    setAsking(true);
    request().then(finish, finish);
  };
  return (
    <>
      <StateMessage state="empty" icon="navigate" title={t('title')} message={t('lead')} />
      <Notice tone="brand" icon="lock-closed" message={t('privacy')} />
      <Button label={t('allow')} busy={asking} onPress={ask} />
      <Button label={t('skip')} look="quiet" onPress={finish} />
    </>
  );
};

export default memo(LocationStep);
