import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import Icon, { type IconName } from '../../components/Icon';
import { corner, PRESSED, space, type Tone, useTheme } from '../../theme';
import DriveText from './text/DriveText';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  /** Shares a row's width. */
  wide?: boolean;
}

/** Larger than the app's other buttons, to be hit at arm's length. */
const DriveButton = ({
  label,
  onPress,
  icon,
  tone = 'brand',
  disabled,
  wide,
}: Props): ReactElement => {
  const { colours, tones } = useTheme();
  const ink = disabled ? 'muted' : tone;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: disabled ? colours.well : tones[tone].tint },
        wide && styles.wide,
        pressed && PRESSED,
      ]}
    >
      {icon && <Icon name={icon} size={22} ink={ink} />}
      <DriveText size={wide ? 'medium' : 'small'} ink={ink} centred>
        {label}
      </DriveText>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: 72,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
    borderRadius: corner.m,
  },
  wide: { flex: 1, minHeight: 48 },
});

export default memo(DriveButton);
