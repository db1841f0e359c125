import { type GuidanceView, type Units } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import RoundButton from '../../components/RoundButton';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { corner, lift, space, themedStyles } from '../../theme';
import { dotted } from '../../wording/roadNames';
import Speedometer from './Speedometer';
import DriveText from './text/DriveText';

/** Any shorter, and the buttons lie in a row. */
const TALL_ENOUGH = 230;
/** The map draws its credit along the bottom of what is left to it. */
const CREDIT_HEIGHT = 22;

interface Props {
  view: GuidanceView;
  units: Units;
  voiceOn: boolean;
  following: boolean;
  onToggleVoice: () => void;
  onRepeat: () => void;
  onOverview: () => void;
  onRecentre: () => void;
}

/** Fills whatever room is left between the panels, and lets touches through to the map. */
const MapControls = ({ view, units, voiceOn, following, ...on }: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const [{ height }, onLayout] = useLayoutSize({ width: 0, height: 0 });
  const road = view.road && dotted(view.road.ref, view.road.name);
  if (view.phase === 'arrived') return <View style={styles.window} />;
  return (
    <View style={styles.window} onLayout={onLayout}>
      <View style={[styles.buttons, height < TALL_ENOUGH && styles.inRow]}>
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
      <Speedometer speedMps={view.speedMps} limitMph={view.speedLimitMph} units={units} />
      <View
        role="group"
        aria-label={t('currentRoad')}
        style={[styles.road, !road && styles.unnamed]}
      >
        <DriveText size="small">{road || ' '}</DriveText>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  window: {
    flexGrow: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: 6,
    paddingTop: 6,
    paddingBottom: CREDIT_HEIGHT,
    pointerEvents: 'box-none',
  },
  buttons: {
    position: 'absolute',
    top: space.m,
    right: 0,
    gap: space.m,
    pointerEvents: 'box-none',
  },
  inRow: { flexDirection: 'row', gap: 6 },
  road: {
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: corner.l,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  // It keeps its room, so that the speed does not hop about.
  unnamed: { opacity: 0 },
}));

export default memo(MapControls);
