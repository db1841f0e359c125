import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationPermission } from '../hooks/useLocation';
import Notice from './Notice';

/** Says why there is no position and offers the way to fix it. Draws nothing once it is allowed. */
const LocationPrompt = ({ onDismiss }: { onDismiss?: () => void }): ReactElement | null => {
  const { t } = useTranslation('location');
  const { permission, request, openSettings } = useLocationPermission();
  if (permission === 'granted') return null;
  const unasked = permission === 'undetermined';
  return (
    <Notice
      icon="location"
      tone={unasked ? 'brand' : 'caution'}
      title={t(`${permission}.title`)}
      message={t(`${permission}.message`)}
      onDismiss={onDismiss}
      action={
        unasked
          ? { label: t('allow'), onPress: request }
          : { label: t('openSettings'), onPress: openSettings }
      }
    />
  );
};

export default memo(LocationPrompt);
