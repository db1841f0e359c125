import {
  VEHICLE_MEASURES,
  type Units,
  type VehicleKind,
  type VehicleProfile,
} from '@wide-berth/core';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useStoreDispatch } from '../../../store/hooks';
import { vehicleSaved } from '../../../store/slices/vehicles';
import { convertEntry } from './sizeEntry';
import { draftOf, profileOf, type VehicleDraft } from './vehicleDraft';

export interface VehicleFormModel {
  control: Control<VehicleDraft>;
  valid: boolean;
  unsaved: boolean;
  saved: boolean;
  chooseKind(kind: VehicleKind): void;
  chooseUnits(units: Units): void;
  save(): void;
}

export function useVehicleForm(edited?: VehicleProfile): VehicleFormModel {
  const { t } = useTranslation('vehicles');
  const dispatch = useStoreDispatch();
  const { control, formState, getValues, setValue, trigger, handleSubmit } = useForm<VehicleDraft>({
    mode: 'onChange',
    defaultValues: draftOf(edited),
  });

  return {
    control,
    valid: formState.isValid,
    unsaved: formState.isDirty && !formState.isSubmitSuccessful,
    saved: formState.isSubmitSuccessful,

    chooseKind(kind) {
      const { kind: previous, name } = getValues();
      const ownName = name.trim() !== '' && (!previous || name !== t(`kinds.${previous}`));
      if (!ownName) setValue('name', t(`kinds.${kind}`));
      setValue('kind', kind, { shouldDirty: true });
      void trigger();
    },

    chooseUnits(units) {
      const draft = getValues();
      for (const measure of VEHICLE_MEASURES) {
        setValue(measure, convertEntry(measure, draft[measure], draft.units, units));
      }
      setValue('units', units);
      void trigger();
    },

    save: handleSubmit((draft) => {
      const profile = profileOf(draft);
      if (profile) dispatch(vehicleSaved(profile));
    }),
  };
}
