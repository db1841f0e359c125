import type { VehicleProfile } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Copy from '../../components/Copy';
import Page from '../../components/Page';
import { usePrompts } from '../../components/prompts/usePrompts';
import { useDeleteQuestion } from '../../hooks/useDeleteQuestion';
import type { TabProps } from '../../navigators/routes';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { vehicleActivated, vehicleDeleted } from '../../store/slices/vehicles';
import VehicleCard from './VehicleCard';

const VehiclesTab = ({ navigation }: TabProps<'Vehicles'>): ReactElement => {
  const { t } = useTranslation(['vehicles', 'common']);
  const dispatch = useStoreDispatch();
  const { showMenu } = usePrompts();
  const askToDelete = useDeleteQuestion();
  const vehicles = useStoreValue((state) => state.vehicles);

  const activate = ({ id }: VehicleProfile): void => void dispatch(vehicleActivated(id));

  const remove = async ({ id, name, active }: VehicleProfile): Promise<void> => {
    const successor = vehicles.find((other) => other.id !== id);
    const consequence =
      active && successor ? t('remove.successor', { name: successor.name }) : t('remove.message');
    if (await askToDelete(name, consequence)) dispatch(vehicleDeleted(id));
  };

  const openMenu = (vehicle: VehicleProfile): Promise<void> =>
    showMenu({
      title: vehicle.name,
      items: [
        !vehicle.active && {
          label: t('makeActive'),
          icon: 'checkmark-circle-outline',
          onPress: () => activate(vehicle),
        },
        {
          label: t('edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('VehicleEditor', { vehicleId: vehicle.id }),
        },
        vehicles.length > 1 && {
          label: t('common:delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => remove(vehicle),
        },
      ],
    });

  return (
    <Page inTab title={t('title')}>
      {vehicles.map((vehicle) => (
        <VehicleCard
          key={vehicle.id}
          vehicle={vehicle}
          onChoose={vehicle.active ? openMenu : activate}
          onMenu={openMenu}
        />
      ))}
      <Button
        look="outline"
        icon="add"
        label={t('add')}
        onPress={() => navigation.navigate('VehicleEditor', {})}
      />
      <Copy variant="caption" ink="muted" centred>
        {t('lead')} {vehicles.length === 1 && t('lastOne')}
      </Copy>
    </Page>
  );
};

export default memo(VehiclesTab);
