import {
  allowedRange,
  formatAllowedRange,
  formatFeetInches,
  type VehicleMeasure,
} from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Copy from '../../../components/Copy';
import TextField from '../../../components/TextField';
import { useLargeText } from '../../../hooks/useTextScale';
import { space } from '../../../theme';
import { formatMeasure } from '../formatMeasure';
import { entersFeet, readEntry, type SizeFault } from './sizeEntry';
import { TYPICAL_SIZES } from './typicalSizes';
import type { VehicleDraft } from './vehicleDraft';

/** Text such as `1` or `0.`, which the next key may put right. */
const UNFINISHED = /^([01][.,]?|\d+,)?$/;

interface Props {
  measure: VehicleMeasure;
  control: Control<VehicleDraft>;
}

const SizeField = ({ measure, control }: Props): ReactElement => {
  const { t } = useTranslation('vehicles');
  const [kind, units] = useWatch({ control, name: ['kind', 'units'] });
  const { field, fieldState } = useController({
    control,
    name: measure,
    rules: {
      validate: (entry, draft) => !readEntry(measure, entry, draft.units, draft.kind).fault,
    },
  });
  const { text, inches } = field.value;
  const name = t(`measures.${measure}`);
  const stacked = useLargeText();
  const inFeet = entersFeet(measure, units);

  const wordsFor = (fault: SizeFault): string => {
    if (fault !== 'range') return t(`form.faults.${fault}`, { example: inFeet ? '7' : '2.3' });
    const metric = formatAllowedRange(measure, kind);
    const { min, max } = allowedRange(measure, kind);
    return inFeet
      ? t('form.imperialRange', {
          low: formatFeetInches(min, 'up'),
          high: formatFeetInches(max, 'down'),
          metric,
        })
      : metric;
  };
  const { fault } = readEntry(measure, field.value, units, kind);
  const error =
    fault && (fieldState.isTouched || !UNFINISHED.test(text)) ? wordsFor(fault) : undefined;

  const [low, high] = kind
    ? TYPICAL_SIZES[kind][measure].map((size) => formatMeasure(measure, size, units))
    : [];
  const lengthUnit = inFeet ? 'feet' : 'metres';

  return (
    <View style={styles.field}>
      <View style={[styles.boxes, !stacked && styles.sideBySide]}>
        <View style={!stacked && styles.box}>
          <TextField
            label={measure === 'lengthM' ? t('form.optional', { measure: name }) : name}
            suffix={t(`form.suffix.${measure === 'weightT' ? 'tonnes' : lengthUnit}`)}
            inputMode={inFeet ? 'numeric' : 'decimal'}
            maxLength={20}
            value={text}
            error={error}
            onChangeText={(typed) => field.onChange({ text: typed, inches })}
            onBlur={field.onBlur}
          />
        </View>
        {inFeet && (
          <View style={!stacked && styles.box}>
            <TextField
              label={t('form.inches')}
              aria-label={t('form.inchesOf', { measure: name })}
              suffix={t('form.suffix.inches')}
              inputMode="decimal"
              maxLength={5}
              value={inches}
              onChangeText={(typed) => field.onChange({ text, inches: typed })}
              onBlur={field.onBlur}
            />
          </View>
        )}
      </View>
      <Copy variant="caption" ink="muted">
        {t(`form.how.${measure}`)} {kind && t('form.typical', { low, high })}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { gap: space.s },
  sideBySide: { flexDirection: 'row' },
  box: { flex: 1 },
});

export default memo(SizeField);
