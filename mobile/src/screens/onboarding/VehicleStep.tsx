import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Copy from '../../components/Copy';
import { space } from '../../theme';
import { useVehicleForm } from '../vehicles/form/useVehicleForm';
import VehicleForm from '../vehicles/form/VehicleForm';

const VehicleStep = (): ReactElement => {
  const { t } = useTranslation('onboarding');
  const form = useVehicleForm();
  return (
    <>
      <View style={styles.intro}>
        <Copy role="heading" variant="title">
          {t('vehicle.title')}
        </Copy>
        <Copy ink="muted">{t('vehicle.lead')}</Copy>
      </View>
      <VehicleForm form={form} />
    </>
  );
};

const styles = StyleSheet.create({ intro: { gap: space.xs } });

export default memo(VehicleStep);
