import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { corner, lift, themedStyles, TOUCH_TARGET, UNSCROLLABLE } from '../../theme';
import { GRIP_OVERHANG, STOPS, type PanelLayout } from './usePanelLayout';

interface Props {
  layout: PanelLayout;
  /** The height of whatever lies over the foot of the sheet. */
  coveredBelow: number;
  children: ReactNode;
}

const Backing = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, useStyles().backing]} />
);

const Grip = (): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('explore');
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const toggle = (): void =>
    snapToIndex(Math.round(animatedIndex.get()) === STOPS.middle ? STOPS.high : STOPS.middle);
  return (
    <Pressable role="button" aria-label={t('resizePanel')} onPress={toggle} style={styles.grip}>
      <View style={styles.bar} />
    </Pressable>
  );
};

/** Only the grip moves the sheet, so a list can be scrolled while the map stays in view. */
const PanelSheet = ({ layout, coveredBelow, children }: Props): ReactElement => {
  const { stageHeight, snapPoints, stop, setStop } = layout;
  const position = useSharedValue(stageHeight);
  const room = stageHeight - TOUCH_TARGET - coveredBelow;
  const visiblePart = useAnimatedStyle(() => ({ height: Math.max(0, room - position.get()) }));
  return (
    <BottomSheet
      index={stop}
      snapPoints={snapPoints}
      onChange={setStop}
      animatedPosition={position}
      containerStyle={UNSCROLLABLE}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      handleComponent={Grip}
      backgroundComponent={Backing}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Animated.View style={visiblePart}>{children}</Animated.View>
    </BottomSheet>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  backing: {
    top: GRIP_OVERHANG,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    backgroundColor: colours.page,
    pointerEvents: 'none',
    ...lift.high,
  },
  grip: {
    height: TOUCH_TARGET,
    paddingTop: GRIP_OVERHANG,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { width: 42, height: 5, borderRadius: corner.full, backgroundColor: colours.outline },
}));

export default memo(PanelSheet);
