import type { CandidateVerdict, RouteCandidate } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, space, type Tone, useTheme } from '../../theme';
import { formatRouteCounts } from '../../wording/candidates';
import DriveText from './text/DriveText';

/** An OK route is not green: nothing here promises clearance. */
const TONES: Record<CandidateVerdict, Tone> = {
  ok: 'neutral',
  caution: 'caution',
  blocked: 'danger',
};

const WarningStrip = ({ route }: { route: RouteCandidate }): ReactElement => {
  const { t } = useTranslation('navigation');
  const tone = TONES[route.verdict];
  return (
    <View
      role="region"
      aria-label={t('strip.label')}
      style={[styles.strip, { backgroundColor: useTheme().tones[tone].tint }]}
    >
      <DriveText size="warning" ink={tone} centred style={styles.counts}>
        {formatRouteCounts(route)}
      </DriveText>
      <DriveText size="warning" ink={tone} centred style={styles.disclaimer}>
        {t('strip.disclaimer')}
      </DriveText>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.s,
    paddingVertical: 6,
    borderTopLeftRadius: corner.l,
    borderTopRightRadius: corner.l,
  },
  counts: { fontWeight: '700' },
  disclaimer: { fontWeight: '400' },
});

export default memo(WarningStrip);
