import { ROAD_STATUSES } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Copy from '../../components/Copy';
import StatusSwatch from '../../components/map/StatusSwatch';
import { useLargeText } from '../../hooks/useTextScale';
import { corner, lift, PRESSED, space, themedStyles, TOUCH_TARGET } from '../../theme';
import type { Coverage } from './useRoadCells';

interface Props {
  coverage: Coverage;
  onRetry: () => void;
}

/** What the colours mean, and where they are missing: an uncoloured road must not pass for clear. */
const Legend = ({ coverage, onRetry }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['explore', 'roads']);
  const largeText = useLargeText();
  const amiss = coverage === 'failed' || coverage === 'offline';
  const note = coverage !== 'complete' && (
    <Copy
      aria-live="polite"
      variant="label"
      ink={amiss ? 'caution' : 'brand'}
      centred
      style={styles.text}
    >
      {t(`coverage.${coverage === 'failed' ? 'retry' : coverage}`)}
    </Copy>
  );
  return (
    <View role="group" aria-label={t('legend')} style={styles.legend}>
      {coverage === 'failed' ? (
        <Pressable
          role="button"
          onPress={onRetry}
          style={({ pressed }) => [styles.retry, pressed && PRESSED]}
        >
          {note}
        </Pressable>
      ) : (
        note
      )}
      <View style={styles.keys}>
        {ROAD_STATUSES.map((status) => (
          <View key={status} style={[styles.key, largeText && styles.half]}>
            <StatusSwatch status={status} />
            <Copy variant="label" style={styles.text}>
              {t(`roads:status.${status}`)}
            </Copy>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  legend: {
    gap: 6,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  text: { fontSize: 12 },
  retry: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  half: { minWidth: '48%' },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));

export default memo(Legend);
