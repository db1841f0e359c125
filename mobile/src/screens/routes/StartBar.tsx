import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { useLargeText } from '../../hooks/useTextScale';
import { useStoreValue } from '../../store/hooks';
import { space } from '../../theme';
import { selectChosenRoute } from './briefedRoute';
import CheckedVehicle from './CheckedVehicle';
import { useConfirmedStart } from './useConfirmedStart';

const StartBar = (): ReactElement => {
  const { t } = useTranslation('routes');
  const verdict = useStoreValue((state) => selectChosenRoute(state)?.route.verdict);
  const largeText = useLargeText();
  const start = useConfirmedStart();
  return (
    <View style={styles.bar}>
      <View style={styles.fill}>
        <CheckedVehicle named={!largeText} />
      </View>
      <Button
        label={t('start.label')}
        icon={verdict === 'blocked' ? 'warning' : 'navigate'}
        tone={verdict === 'blocked' ? 'danger' : 'brand'}
        disabled={!verdict}
        onPress={start}
        style={styles.start}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  fill: { flex: 1 },
  start: { paddingHorizontal: space.xl },
});

export default memo(StartBar);
