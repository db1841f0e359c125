import { useFocusEffect } from '@react-navigation/native';
import { MAX_REGIONS } from '@wide-berth/core';
import prettyBytes from 'pretty-bytes';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Copy from '../../components/Copy';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import StateMessage from '../../components/StateMessage';
import type { TabProps } from '../../navigators/routes';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { regionsAged } from '../../store/regions/slice';
import { selectOnline } from '../../store/slices/lifecycle';
import RegionCard from './RegionCard';

const RegionsTab = ({ navigation }: TabProps<'Regions'>): ReactElement => {
  const { t } = useTranslation('regions');
  const dispatch = useStoreDispatch();
  const regions = useStoreValue((state) => state.regions);
  const online = useStoreValue(selectOnline);
  useFocusEffect(useCallback(() => void dispatch(regionsAged(Date.now())), [dispatch]));

  const full = regions.length >= MAX_REGIONS;
  const size = prettyBytes(regions.reduce((total, { sizeBytes }) => total + sizeBytes, 0));
  const tally = regions.length > 0 && (
    <Copy variant="caption" ink="muted">
      {t('count', { count: regions.length, most: MAX_REGIONS, size })}
    </Copy>
  );

  return (
    <Page inTab title={t('title')} action={tally}>
      {regions.length === 0 && (
        <StateMessage
          state="empty"
          icon="cloud-download-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {regions.map((region) => (
        <RegionCard key={region.id} region={region} />
      ))}
      {full && (
        <Notice
          tone="neutral"
          icon="information-circle"
          message={t('full', { most: MAX_REGIONS })}
        />
      )}
      {!online && <Notice tone="neutral" icon="cloud-offline" message={t('offline')} />}
      <Button
        icon="add"
        label={t('add')}
        disabled={full || !online}
        onPress={() => navigation.navigate('RegionEditor')}
      />
      <Copy variant="caption" ink="muted" centred>
        {t('note')}
      </Copy>
    </Page>
  );
};

export default memo(RegionsTab);
