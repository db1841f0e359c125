import { formatDistance, formatDuration, type Units } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../../hooks/useTextScale';
import { space } from '../../theme';
import { dotted } from '../../wording/roadNames';
import DriveButton from './DriveButton';
import DriveText from './text/DriveText';
import { useClock } from './useClock';

const CLOCK = new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit' });

interface Props {
  leftM: number;
  leftS: number;
  units: Units;
  liveTraffic: boolean;
  online: boolean;
  onEnd: () => void;
  onRoutes: () => void;
}

const TripBar = ({
  leftM,
  leftS,
  units,
  liveTraffic,
  online,
  onEnd,
  onRoutes,
}: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const largeText = useLargeText();
  const time = CLOCK.format(useClock() + leftS * 1000);
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <DriveButton label={t('endTrip')} icon="close" tone="danger" onPress={onEnd} />
        <View style={styles.summary}>
          <DriveText size="large" centred>
            {largeText ? time : t('arriveAt', { time })}
          </DriveText>
          <DriveText size="small" centred>
            {dotted(formatDuration(leftS), formatDistance(leftM, units))}
          </DriveText>
          {!liveTraffic && (
            <DriveText size="small" ink="muted" centred style={styles.note}>
              {t('noTraffic')}
            </DriveText>
          )}
        </View>
        <DriveButton
          label={t('routes')}
          icon={online ? 'git-branch' : 'cloud-offline'}
          disabled={!online}
          onPress={onRoutes}
        />
      </View>
      {!online && (
        <DriveText size="small" ink="muted" style={[styles.note, styles.reason]}>
          {t('routesOffline')}
        </DriveText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { gap: space.xs, padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  summary: { flex: 1 },
  note: { fontWeight: '400' },
  reason: { textAlign: 'right' },
});

export default memo(TripBar);
