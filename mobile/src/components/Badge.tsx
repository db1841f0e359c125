import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, useTheme, type Tone } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

const Badge = ({ label, tone = 'neutral', icon }: Props): ReactElement => (
  <View style={[styles.badge, { backgroundColor: useTheme().tones[tone].tint }]}>
    {icon && <Icon name={icon} size={14} ink={tone} />}
    <Copy variant="label" ink={tone} style={styles.label}>
      {label}
    </Copy>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 3,
    borderRadius: corner.m,
  },
  label: { flexShrink: 1, fontSize: 12 },
});

export default memo(Badge);
