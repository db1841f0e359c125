import { type GuidanceView, type Units } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import RoundButton from '../../components/RoundButton';
import { useLargeText } from '../../hooks/useTextScale';
import { space } from '../../theme';
import CurrentRoad from './CurrentRoad';
import Speedometer from './Speedometer';

/** The map draws its credit along the bottom of what is left to it. */
const CREDIT_HEIGHT = 22;

interface Props {
  view: GuidanceView;
  units: Units;
  voiceOn: boolean;
  following: boolean;
  isOverview: boolean;
  onToggleVoice: () => void;
  onRepeat: () => void;
  onOverview: () => void;
  onRecentre: () => void;
}

/** Fills whatever room is left between the panels, and lets touches through to the map. */
const MapControls = ({
  view,
  units,
  voiceOn,
  following,
  isOverview,
  ...on
}: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const largeText = useLargeText();
  if (view.phase === 'arrived') return <View style={styles.window} />;
  return (
    <View style={styles.window}>
      <View style={styles.buttons}>
        <RoundButton
          floating
          icon={voiceOn ? 'volume-high' : 'volume-mute'}
          ink={voiceOn ? 'plain' : 'danger'}
          label={t(voiceOn ? 'mute' : 'unmute')}
          onPress={on.onToggleVoice}
        />
        <RoundButton
          floating
          icon="chatbubble-ellipses-outline"
          label={t('repeat')}
          onPress={on.onRepeat}
        />
        {following ? (
          <RoundButton floating icon="map-outline" label={t('overview')} onPress={on.onOverview} />
        ) : (
          <RoundButton
            floating
            icon="navigate"
            ink="brand"
            label={t('recentre')}
            onPress={on.onRecentre}
          />
        )}
      </View>
      <View aria-hidden={isOverview} style={[styles.readouts, isOverview && styles.hidden]}>
        <Speedometer speedMps={view.speedMps} limitMph={view.speedLimitMph} units={units} />
        {!largeText && <CurrentRoad floating road={view.road} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingTop: 6,
    paddingBottom: CREDIT_HEIGHT,
    pointerEvents: 'box-none',
  },
  readouts: { alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
  // They would cover part of the route, but keep their room so that the layout holds still.
  hidden: { opacity: 0, pointerEvents: 'none' },
  // A column down the right edge, which wraps leftwards when the map is short.
  buttons: {
    position: 'absolute',
    top: space.m,
    right: 0,
    bottom: space.s,
    left: 0,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    rowGap: space.m,
    columnGap: 6,
    pointerEvents: 'box-none',
  },
});

export default memo(MapControls);
