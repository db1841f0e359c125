import { formatLength, formatWeight } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import Copy from '../../components/Copy';
import Icon from '../../components/Icon';
import { useVehicleMenu } from '../../hooks/useVehicleMenu';
import { useStoreValue } from '../../store/hooks';
import { selectUnits } from '../../store/slices/settings';
import { selectActiveVehicle } from '../../store/slices/vehicles';
import { PRESSED, space, TOUCH_TARGET } from '../../theme';

/** The vehicle that the routes were checked for. */
const CheckedVehicle = ({ named }: { named: boolean }): ReactElement | null => {
  const { t } = useTranslation('routes');
  const vehicle = useStoreValue(selectActiveVehicle);
  const units = useStoreValue(selectUnits);
  const openVehicleMenu = useVehicleMenu();
  if (!vehicle) return null;
  return (
    <Pressable
      role="button"
      onPress={openVehicleMenu}
      style={({ pressed }) => [styles.vehicle, pressed && PRESSED]}
    >
      {named && (
        <View style={styles.name}>
          <Copy variant="strong" style={styles.shrink}>
            {vehicle.name}
          </Copy>
          <Icon name="chevron-down" size={16} ink="muted" />
        </View>
      )}
      <Copy variant="caption" ink="muted">
        {t('start.size', {
          width: formatLength(vehicle.widthM, units, 'up'),
          height: formatLength(vehicle.heightM, units, 'up'),
          weight: formatWeight(vehicle.weightT),
        })}
      </Copy>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  vehicle: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 2 },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
});

export default memo(CheckedVehicle);
