import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Page from '../../components/Page';
import TapShield from '../../components/TapShield';
import { useStoreValue } from '../../store/hooks';
import type { AppState } from '../../store/types';
import { corner, space, themedStyles } from '../../theme';
import LocationStep from './LocationStep';
import VehicleStep from './VehicleStep';
import WelcomeStep from './WelcomeStep';

const STEPS = [WelcomeStep, VehicleStep, LocationStep];

function selectStep({ settings, vehicles }: AppState): number {
  if (settings.disclaimerAcceptedAt === null) return 0;
  return vehicles.length === 0 ? 1 : 2;
}

const OnboardingScreen = (): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  const step = useStoreValue(selectStep);
  const Step = STEPS[step];
  return (
    <Page key={step}>
      <View
        accessible
        role="img"
        aria-label={t('progress', { step: step + 1, steps: STEPS.length })}
        style={styles.progress}
      >
        {STEPS.map((_, index) => (
          <View key={index} style={[styles.bar, index <= step && styles.reached]} />
        ))}
      </View>
      <Step />
      <TapShield />
    </Page>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  progress: { flexDirection: 'row', gap: space.s, paddingVertical: space.s },
  bar: { flex: 1, height: 4, borderRadius: corner.full, backgroundColor: colours.line },
  reached: { backgroundColor: tones.brand.solid },
}));

export default memo(OnboardingScreen);
