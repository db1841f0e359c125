import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { corner, lift, PRESSED, themedStyles, TOUCH_TARGET } from '../theme';
import Icon, { type IconName } from './Icon';
import type { Ink } from './ink';

interface Props {
  icon: IconName;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  ink?: Ink;
  /** A white disc with a shadow, for use over the map. */
  floating?: boolean;
  disabled?: boolean;
}

const RoundButton = ({
  icon,
  label,
  onPress,
  ink = 'plain',
  floating,
  disabled,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        floating && styles.floating,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={22} ink={disabled ? 'muted' : ink} />
    </Pressable>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  floating: { backgroundColor: colours.card, ...lift.mid },
  pressed: { backgroundColor: colours.line, ...PRESSED },
}));

export default memo(RoundButton);
