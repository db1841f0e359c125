import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts, type MenuItem } from '../components/prompts/usePrompts';
import { useStoreDispatch, useStoreValue } from '../store/hooks';
import { vehicleActivated } from '../store/slices/vehicles';

/** Gives the function that offers to switch or edit the vehicle without leaving the map. */
export function useVehicleMenu(): () => void {
  const { t } = useTranslation('explore');
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { showMenu } = usePrompts();
  const vehicles = useStoreValue((state) => state.vehicles);

  return useCallback(() => {
    const choices = vehicles.map(({ id, name, active }): MenuItem => ({
      label: name,
      icon: active ? 'checkmark-circle' : 'ellipse-outline',
      onPress: () => dispatch(vehicleActivated(id)),
    }));
    const vehicleId = vehicles.find(({ active }) => active)?.id;
    showMenu({
      title: t('vehicle.title'),
      items: [
        ...choices,
        {
          label: t('vehicle.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('VehicleEditor', { vehicleId }),
        },
      ],
    });
  }, [dispatch, navigation, showMenu, t, vehicles]);
}
