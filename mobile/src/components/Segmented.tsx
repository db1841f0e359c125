import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { corner, lift, PRESSED, space, themedStyles, TOUCH_TARGET } from '../theme';
import Copy from './Copy';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

const Segmented = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.segment, chosen && styles.chosen, pressed && PRESSED]}
          >
            <Copy variant="label" ink={chosen ? 'brand' : 'neutral'} centred>
              {option.label}
            </Copy>
          </Pressable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ dark, colours, tones }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: corner.m,
    backgroundColor: dark ? colours.page : tones.neutral.tint,
  },
  segment: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    borderRadius: corner.m - 3,
  },
  chosen: { backgroundColor: dark ? tones.neutral.tint : colours.card, ...lift.low },
}));

export default Segmented;
