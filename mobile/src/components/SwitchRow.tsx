import { memo, type ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { useLargeText } from '../hooks/useTextScale';
import { corner, lift, PRESSED, space, themedStyles } from '../theme';
import Copy from './Copy';

const THUMB = 24;
const TRAVEL = 20;

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, so that it is easy to hit in a cab. */
const SwitchRow = ({ label, hint, value, onChange, style }: Props): ReactElement => {
  const styles = useStyles();
  const stacked = useLargeText() && !!hint;
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, stacked && styles.stacked, pressed && PRESSED, style]}
    >
      <View style={[styles.words, stacked && styles.wholeLine]}>
        <Copy variant="strong">{label}</Copy>
        {!!hint && (
          <Copy variant="caption" ink="muted">
            {hint}
          </Copy>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: 150,
            },
          ]}
        />
      </View>
    </Pressable>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  stacked: { flexWrap: 'wrap' },
  wholeLine: { minWidth: '100%' },
  words: { flex: 1, gap: 2 },
  track: {
    width: THUMB + TRAVEL + 6,
    padding: 3,
    borderRadius: corner.full,
    backgroundColor: colours.outline,
  },
  trackOn: { backgroundColor: tones.brand.solid },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: corner.full,
    backgroundColor: colours.onSolid,
    ...lift.low,
  },
}));

export default memo(SwitchRow);
