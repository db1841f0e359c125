import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Brand from '../../components/Brand';
import Button from '../../components/Button';
import Disclaimer from '../../components/Disclaimer';
import { useStoreDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settings';
import { space } from '../../theme';

const WelcomeStep = (): ReactElement => {
  const { t } = useTranslation('onboarding');
  const dispatch = useStoreDispatch();
  return (
    <>
      <View style={styles.middle}>
        <Brand caption={t('welcome.tagline')} />
        <Disclaimer />
      </View>
      <Button
        label={t('welcome.accept')}
        onPress={() =>
          dispatch(settingsChanged({ disclaimerAcceptedAt: new Date().toISOString() }))
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.xl },
});

export default memo(WelcomeStep);
