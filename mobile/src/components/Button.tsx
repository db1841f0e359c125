import { memo, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { useLargeText } from '../hooks/useTextScale';
import { corner, PRESSED, space, themedStyles, useTheme, type Tone } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';
import { inkColour, type Ink } from './ink';

interface Props {
  label: string;
  onPress: () => void;
  look?: 'solid' | 'outline' | 'quiet';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  look = 'solid',
  tone = 'brand',
  icon,
  busy,
  disabled,
  style,
}: Props): ReactElement => {
  const theme = useTheme();
  const styles = useStyles();
  const roomy = !useLargeText();
  const activeInk: Ink = look === 'solid' ? 'onSolid' : tone;
  const ink = disabled ? 'muted' : activeInk;
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        look === 'solid' && {
          backgroundColor: disabled ? theme.colours.line : theme.tones[tone].solid,
        },
        look === 'outline' && styles.outline,
        pressed && PRESSED,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={inkColour(theme, ink)} />}
      {icon && roomy && !busy && <Icon name={icon} ink={ink} />}
      <Copy variant="strong" ink={ink} centred style={styles.label}>
        {label}
      </Copy>
    </Pressable>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: corner.m,
  },
  outline: { backgroundColor: colours.card, borderWidth: 1, borderColor: colours.line },
  label: { flexShrink: 1 },
}));

export default memo(Button);
