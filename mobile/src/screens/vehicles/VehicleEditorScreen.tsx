import { usePreventRemove } from '@react-navigation/native';
import { memo, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Page from '../../components/Page';
import { usePrompts } from '../../components/prompts/usePrompts';
import type { StackProps } from '../../navigators/routes';
import { useStoreValue } from '../../store/hooks';
import { useVehicleForm } from './form/useVehicleForm';
import VehicleForm from './form/VehicleForm';

const VehicleEditorScreen = ({ navigation, route }: StackProps<'VehicleEditor'>): ReactElement => {
  const { t } = useTranslation('vehicles');
  const { confirm } = usePrompts();
  const edited = useStoreValue((state) =>
    state.vehicles.find(({ id }) => id === route.params.vehicleId),
  );
  const form = useVehicleForm(edited);

  usePreventRemove(form.unsaved, async ({ data }) => {
    const discard = await confirm({
      icon: 'create-outline',
      tone: 'danger',
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (form.saved) navigation.goBack();
  }, [form.saved, navigation]);

  return (
    <Page title={t(edited ? 'edit' : 'add')} onBack={navigation.goBack}>
      <VehicleForm form={form} />
    </Page>
  );
};

export default memo(VehicleEditorScreen);
