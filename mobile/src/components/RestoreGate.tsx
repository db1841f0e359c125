import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../services';
import { useAppStore, useStoreValue } from '../store/hooks';
import { restoreAndKeep } from '../store/storage/restoreAndKeep';
import Page from './Page';
import StateMessage from './StateMessage';

/** Holds every screen back until stored data is in, so that none mistakes it for a fresh install. */
const RestoreGate = ({ children }: { children: ReactNode }): ReactNode => {
  const { t } = useTranslation('common');
  const store = useAppStore();
  const { storage } = useServices();
  const restored = useStoreValue((state) => state.lifecycle.restored);
  const [failed, setFailed] = useState(false);
  const [iconsLoaded, iconsError] = useFonts(Ionicons.font);
  const settled = (restored || failed) && (iconsLoaded || iconsError !== null);

  useEffect(() => {
    if (!restored && !failed) restoreAndKeep(store, storage).catch(() => setFailed(true));
  }, [restored, failed, store, storage]);

  useEffect(() => {
    if (settled) hideSplash();
  }, [settled]);

  if (!settled) return null;
  if (restored) return children;
  return (
    <Page>
      <StateMessage
        state="error"
        title={t('storage.readFailed.title')}
        message={t('storage.readFailed.message')}
        action={{ label: t('retry'), onPress: () => setFailed(false) }}
      />
    </Page>
  );
};

export default memo(RestoreGate);
