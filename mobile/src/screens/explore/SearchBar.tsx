import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import Copy from '../../components/Copy';
import Icon from '../../components/Icon';
import { useVehicleMenu } from '../../hooks/useVehicleMenu';
import { useStoreValue } from '../../store/hooks';
import { selectActiveVehicle } from '../../store/slices/vehicles';
import { corner, lift, PRESSED, space, themedStyles, TOUCH_TARGET, useTheme } from '../../theme';
import VehiclePicture from '../vehicles/drawings/VehiclePicture';

/** Opens Search, and shows which vehicle the map is coloured for. */
const SearchBar = (): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('explore');
  const { brand } = useTheme().tones;
  const navigation = useNavigation();
  const vehicle = useStoreValue(selectActiveVehicle);
  const openVehicleMenu = useVehicleMenu();
  return (
    <View style={styles.bar}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('Search', { purpose: 'destination' })}
        style={({ pressed }) => [styles.search, pressed && PRESSED]}
      >
        <Icon name="search" ink="brand" />
        <Copy ink="muted" style={styles.prompt}>
          {t('search')}
        </Copy>
      </Pressable>
      {vehicle && (
        <Pressable
          role="button"
          aria-label={t('vehicle.switch', { name: vehicle.name })}
          onPress={openVehicleMenu}
          style={({ pressed }) => [styles.vehicle, pressed && PRESSED]}
        >
          <VehiclePicture kind={vehicle.kind} width={56} colour={brand.ink} ground={brand.tint} />
        </Pressable>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  search: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.l,
  },
  prompt: { flex: 1, fontSize: 16 },
  vehicle: {
    height: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: corner.s,
    backgroundColor: tones.brand.tint,
  },
}));

export default memo(SearchBar);
