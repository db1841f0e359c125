import { ROAD_STATUSES } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import MapCopy from '../../components/map/MapCopy';
import StatusSwatch from '../../components/map/StatusSwatch';
import { useLargeText } from '../../hooks/useTextScale';
import { corner, lift, PRESSED, space, themedStyles, TOUCH_TARGET } from '../../theme';
import type { Coverage } from './useRoadCells';

const TEXT_SIZE = 12;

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
    <MapCopy
      aria-live="polite"
      variant="label"
      ink={amiss ? 'caution' : 'brand'}
      centred
      size={TEXT_SIZE}
    >
      {t(`coverage.${coverage}`)}
    </MapCopy>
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
            <MapCopy variant="label" size={TEXT_SIZE}>
              {t(`roads:status.${status}`)}
            </MapCopy>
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
  retry: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.xs },
  half: { flexGrow: 1, minWidth: '45%' },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));

export default memo(Legend);
