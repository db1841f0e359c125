import {
  distanceM,
  formatDistance,
  formatDuration,
  OFF_ROUTE_M,
  type Units,
} from '@wide-berth/core';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Course, Session } from '../../store/trip/slice';
import { space } from '../../theme';
import DriveButton from './DriveButton';
import DriveText from './text/DriveText';

interface Props {
  course: Course;
  session: Session;
  units: Units;
  onEnd: () => void;
}

const ArrivalBar = ({ course: { route, plan }, session, units, onEnd }: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const [arrivedMs] = useState(Date.now);
  const gapM = distanceM(route.geometry[route.geometry.length - 1], [plan.destLon, plan.destLat]);
  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        <DriveText size="large">
          {t('arrival.summary', {
            distance: formatDistance(session.earlierM + route.distanceM, units),
            time: formatDuration((arrivedMs - Date.parse(session.startedAt)) / 1000),
          })}
        </DriveText>
        {gapM > OFF_ROUTE_M && (
          <DriveText size="small" ink="muted">
            {t('arrival.gap', { distance: formatDistance(gapM, units) })}
          </DriveText>
        )}
      </View>
      <DriveButton label={t('endTrip')} icon="checkmark" onPress={onEnd} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s },
  words: { flex: 1, paddingLeft: space.s },
});

export default memo(ArrivalBar);
