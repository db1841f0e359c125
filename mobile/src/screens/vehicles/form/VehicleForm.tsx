import { VEHICLE_LIMITS, VEHICLE_MEASURES } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Copy from '../../../components/Copy';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Segmented from '../../../components/Segmented';
import SwitchRow from '../../../components/SwitchRow';
import TextField from '../../../components/TextField';
import MeasureGuide from '../drawings/MeasureGuide';
import KindTiles from './KindTiles';
import SizeField from './SizeField';
import type { VehicleFormModel } from './useVehicleForm';

const ENTRY_UNITS = ['metric', 'imperial'] as const;
const { nameLength } = VEHICLE_LIMITS;

const VehicleForm = ({ form }: { form: VehicleFormModel }): ReactElement => {
  const { t } = useTranslation('vehicles');
  const { control } = form;
  const units = useWatch({ control, name: 'units' });
  const kind = useController({ control, name: 'kind', rules: { required: true } }).field.value;
  const towing = useController({ control, name: 'towing' }).field;
  const name = useController({
    control,
    name: 'name',
    rules: { validate: (text) => text.trim().length >= nameLength.min },
  });

  return (
    <>
      <KindTiles value={kind} onChange={form.chooseKind} />
      <Card>
        {kind && <MeasureGuide kind={kind} />}
        <Segmented
          label={t('form.units')}
          options={ENTRY_UNITS.map((value) => ({ value, label: t(`form.${value}`) }))}
          value={units}
          onChange={form.chooseUnits}
        />
        {VEHICLE_MEASURES.map((measure) => (
          <SizeField key={measure} measure={measure} control={control} />
        ))}
      </Card>
      <RowGroup>
        {kind === 'car_caravan' ? (
          <Row icon="link" label={t('form.towing')} hint={t('form.caravanTows')} />
        ) : (
          <SwitchRow
            label={t('form.towing')}
            hint={t('form.towingHint')}
            value={towing.value}
            onChange={towing.onChange}
          />
        )}
      </RowGroup>
      <Card>
        <TextField
          label={t('form.name')}
          maxLength={nameLength.max}
          autoCapitalize="words"
          value={name.field.value}
          error={name.fieldState.invalid && kind ? t('form.nameRule', nameLength) : undefined}
          onChangeText={name.field.onChange}
        />
      </Card>
      <Button label={t('form.save')} disabled={!form.valid} onPress={form.save} />
      {!form.valid && (
        <Copy variant="caption" ink="muted" centred>
          {t('form.incomplete')}
        </Copy>
      )}
    </>
  );
};

export default memo(VehicleForm);
