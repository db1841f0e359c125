import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Copy from '../../components/Copy';
import { corner, SIGN_COLOURS } from '../../theme';

/** Always in miles an hour, like the sign beside the road. */
const SpeedRoundel = ({ mph, size }: { mph: number; size: number }): ReactElement => {
  const { t } = useTranslation('navigation');
  return (
    <View
      accessible
      role="img"
      aria-label={t('speedLimit', { mph })}
      style={[styles.sign, { width: size, height: size, borderWidth: size / 9 }]}
    >
      <Copy fixedSize style={[styles.figures, { fontSize: size * 0.42 }]}>
        {mph}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
    borderColor: SIGN_COLOURS.red,
    backgroundColor: SIGN_COLOURS.face,
  },
  figures: { color: SIGN_COLOURS.ink, fontWeight: '800', letterSpacing: -0.5 },
});

export default memo(SpeedRoundel);
