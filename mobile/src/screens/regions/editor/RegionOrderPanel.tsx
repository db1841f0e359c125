import Slider from '@react-native-community/slider';
import { skipToken } from '@reduxjs/toolkit/query';
import { isRegionTooLarge, MAX_REGION_SIDE_KM } from '@wide-berth/core';
import prettyBytes from 'pretty-bytes';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import Copy from '../../../components/Copy';
import Notice from '../../../components/Notice';
import { useSettledValue } from '../../../hooks/useSettledValue';
import { useLargeText } from '../../../hooks/useTextScale';
import { useStoreDispatch, useStoreValue } from '../../../store/hooks';
import { regionEstimate } from '../../../store/regions/estimates';
import { regionOrdered } from '../../../store/regions/slice';
import { selectUnits } from '../../../store/slices/settings';
import { space, TOUCH_TARGET, useTheme } from '../../../theme';
import { extentWords, suggestName, wholeMiles } from '../regionWords';
import { useRegionName } from '../useRegionName';
import type { RegionFrame } from './useRegionFrame';

const SMALLEST_SIDE_KM = 2;
const SETTLE_MS = 250;

interface Props {
  area: RegionFrame;
  hint: string;
  onOrdered: () => void;
}

const RegionOrderPanel = ({
  area: { bbox, sideKm, resize },
  hint,
  onOrdered,
}: Props): ReactElement => {
  const { t } = useTranslation(['regions', 'common']);
  const { colours, tones } = useTheme();
  const dispatch = useStoreDispatch();
  const roomy = !useLargeText();
  const askName = useRegionName();
  const units = useStoreValue(selectUnits);
  const regions = useStoreValue((state) => state.regions);
  const settled = useSettledValue(bbox, SETTLE_MS);
  const tooLarge = isRegionTooLarge(bbox);
  const {
    currentData: estimate,
    error,
    refetch,
  } = regionEstimate.useQuery(tooLarge || settled !== bbox ? skipToken : bbox);
  const failure = typeof error === 'string' ? error : undefined;
  const sizeWords = estimate
    ? t('editor.estimate', { size: prettyBytes(estimate.sizeBytes) })
    : t('editor.estimating');
  const side = Math.min(Math.max(Math.round(sideKm), SMALLEST_SIDE_KM), MAX_REGION_SIDE_KM);

  const order = async (): Promise<void> => {
    if (!estimate) return;
    const name = await askName(suggestName(estimate.placeName, regions), t('editor.download'));
    if (name === null) return;
    dispatch(regionOrdered({ name, bbox, sizeBytes: estimate.sizeBytes }));
    onOrdered();
  };

  return (
    <>
      {roomy && (
        <View>
          <Copy role="heading" variant="heading">
            {t('editor.title')}
          </Copy>
          <Copy variant="caption" ink="muted">
            {hint}
          </Copy>
        </View>
      )}
      <View>
        <View aria-live="polite" style={styles.figures}>
          <Copy variant="strong">{extentWords(bbox, units)}</Copy>
          {tooLarge ? (
            <Copy variant="label" ink="danger">
              {t('editor.tooLarge', {
                km: MAX_REGION_SIDE_KM,
                miles: wholeMiles(MAX_REGION_SIDE_KM),
              })}
            </Copy>
          ) : (
            !failure && <Copy ink="muted">{sizeWords}</Copy>
          )}
        </View>
        <Slider
          aria-label={t('editor.size')}
          aria-valuenow={side}
          minimumValue={SMALLEST_SIDE_KM}
          maximumValue={MAX_REGION_SIDE_KM}
          step={1}
          value={side}
          onValueChange={(km) => km !== side && resize(km)}
          minimumTrackTintColor={tones.brand.solid}
          maximumTrackTintColor={colours.outline}
          thumbTintColor={tones.brand.solid}
          style={styles.slider}
        />
      </View>
      {failure && (
        <Notice
          tone="danger"
          title={t(`common:failure.${failure}.title`)}
          message={t(`common:failure.${failure}.message`)}
          action={
            failure === 'outside_uk' ? undefined : { label: t('common:retry'), onPress: refetch }
          }
        />
      )}
      <Button
        icon="cloud-download-outline"
        label={t('editor.download')}
        disabled={!estimate}
        onPress={order}
      />
      {!roomy && (
        <Copy variant="caption" ink="muted">
          {hint}
        </Copy>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  slider: { height: TOUCH_TARGET },
});

export default memo(RegionOrderPanel);
