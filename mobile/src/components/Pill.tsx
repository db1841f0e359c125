import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { corner, lift, PRESSED, space, themedStyles, TOUCH_TARGET } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given, the pill is a tick box. */
  checked?: boolean;
  floating?: boolean;
}

const Pill = ({ label, onPress, icon, checked, floating }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.pill,
        floating && styles.floating,
        checked && styles.checked,
        pressed && PRESSED,
      ]}
    >
      {icon && <Icon name={icon} size={17} ink="brand" />}
      <Copy variant="label" ink={checked ? 'brand' : 'plain'} style={styles.label}>
        {label}
      </Copy>
    </Pressable>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  floating: { borderColor: colours.card, ...lift.mid },
  checked: { borderColor: tones.brand.solid, backgroundColor: tones.brand.tint },
  label: { flexShrink: 1 },
}));

export default memo(Pill);
