import { MPS_PER_MPH, type Units } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Copy from '../../components/Copy';
import { useLargeText } from '../../hooks/useTextScale';
import { corner, lift, themedStyles } from '../../theme';
import { dotted } from '../../wording/roadNames';
import SpeedRoundel from './SpeedRoundel';

const KMH_PER_MPS = 3.6;
/** Satellite speed wavers by about this much. */
const TOLERANCE_MPH = 2;

interface Props {
  speedMps: number | null;
  limitMph: number | null;
  units: Units;
}

const Speedometer = ({ speedMps, limitMph, units }: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const size = useLargeText() ? 44 : 54;
  const perMps = units === 'metric' ? KMH_PER_MPS : 1 / MPS_PER_MPH;
  const speed = speedMps === null ? '–' : Math.round(speedMps * perMps);
  const over = (speedMps ?? 0) / MPS_PER_MPH > (limitMph ?? Infinity) + TOLERANCE_MPH;
  return (
    <View style={styles.capsule}>
      {limitMph !== null && <SpeedRoundel mph={limitMph} size={size} />}
      <View
        accessible
        role="img"
        aria-label={dotted(`${speed} ${t(`speed.${units}`)}`, over && t('speed.over'))}
        style={[styles.dial, { width: size, height: size }, over && styles.over]}
      >
        <Copy fixedSize variant="title" ink={over ? 'onSolid' : 'plain'} style={styles.speed}>
          {speed}
        </Copy>
        <Copy fixedSize variant="label" ink={over ? 'onSolid' : 'muted'} style={styles.unit}>
          {t(`speed.${units}`)}
        </Copy>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  capsule: {
    flexDirection: 'row',
    gap: 2,
    padding: 3,
    borderRadius: corner.full,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
  },
  over: { backgroundColor: tones.danger.solid },
  speed: { lineHeight: 24, fontVariant: ['tabular-nums'] },
  unit: { fontSize: 11, lineHeight: 13 },
}));

export default memo(Speedometer);
