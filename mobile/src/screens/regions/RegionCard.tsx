import { REGION_STALE_DAYS } from '@wide-berth/core';
import prettyBytes from 'pretty-bytes';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Copy from '../../components/Copy';
import type { IconName } from '../../components/Icon';
import Notice from '../../components/Notice';
import RoundButton from '../../components/RoundButton';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import {
  downloadCancelled,
  isUnderWay,
  regionRequeued,
  type Region,
} from '../../store/regions/slice';
import { selectOnline } from '../../store/slices/lifecycle';
import { selectUnits } from '../../store/slices/settings';
import { corner, space, themedStyles, type Tone } from '../../theme';
import { extentWords, faultWords, statusWords } from './regionWords';
import { useRegionMenu } from './useRegionMenu';

const STATUS_LOOKS: Record<Region['status'], { tone: Tone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'time' },
  downloading: { tone: 'brand', icon: 'arrow-down-circle' },
  ready: { tone: 'good', icon: 'checkmark-circle' },
  stale: { tone: 'caution', icon: 'hourglass' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};
const DAY = { day: 'numeric', month: 'short', year: 'numeric' } as const;

const RegionCard = ({ region }: { region: Region }): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['regions', 'common']);
  const dispatch = useStoreDispatch();
  const units = useStoreValue(selectUnits);
  const online = useStoreValue(selectOnline);
  const openMenu = useRegionMenu(region);
  const { id, name, bbox, status, progress, fault, fileName, downloadedAt } = region;
  const percent = Math.floor(progress * 100);
  const requeue = (): void => void dispatch(regionRequeued(id));

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.top}>
        <View style={styles.names}>
          <Copy variant="heading">{name}</Copy>
          <Copy variant="caption" ink="muted">
            {extentWords(bbox, units)} · {prettyBytes(region.sizeBytes)}
          </Copy>
        </View>
        <View style={styles.menu}>
          <RoundButton
            icon="ellipsis-horizontal"
            ink="muted"
            label={t('common:optionsFor', { name })}
            onPress={openMenu}
          />
        </View>
      </View>
      <View style={styles.state}>
        <Badge {...STATUS_LOOKS[status]} label={statusWords(region, online)} />
        {downloadedAt !== null && (
          <Copy variant="caption" ink="muted">
            {t('downloaded', { date: new Date(downloadedAt).toLocaleDateString('en-GB', DAY) })}
          </Copy>
        )}
      </View>
      {isUnderWay(region) && (
        <>
          <View
            accessible
            role="progressbar"
            aria-label={t('progress', { name })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
          >
            <View style={[styles.done, { width: `${percent}%` }]} />
          </View>
          <Button
            look="outline"
            tone="neutral"
            label={t('common:cancel')}
            onPress={() => dispatch(downloadCancelled(id))}
          />
        </>
      )}
      {status === 'stale' && (
        <>
          <Copy variant="caption" ink="muted">
            {t('stale', { days: REGION_STALE_DAYS })}
          </Copy>
          <Button look="outline" icon="refresh" label={t('actions.update')} onPress={requeue} />
        </>
      )}
      {fault && (
        <>
          <Notice tone="danger" message={faultWords(fault, fileName !== undefined)} />
          <Button
            look="outline"
            icon="refresh"
            label={t(fault.cause === 'damaged' ? 'actions.again' : 'common:retry')}
            onPress={requeue}
          />
        </>
      )}
    </Card>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  top: { flexDirection: 'row' },
  names: { flex: 1, gap: 2 },
  menu: { marginTop: -space.m, marginRight: -space.m },
  state: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  track: {
    height: 6,
    borderRadius: corner.full,
    backgroundColor: colours.line,
    overflow: 'hidden',
  },
  done: { height: 6, backgroundColor: tones.brand.solid },
}));

export default memo(RegionCard);
