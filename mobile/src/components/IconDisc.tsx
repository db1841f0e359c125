import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, useTheme, type Tone } from '../theme';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const IconDisc = ({ icon, tone = 'brand', size = 38 }: Props): ReactElement => (
  <View
    style={[
      styles.disc,
      { width: size, height: size, backgroundColor: useTheme().tones[tone].tint },
    ]}
  >
    <Icon name={icon} size={Math.round(size / 2)} ink={tone} />
  </View>
);

const styles = StyleSheet.create({
  disc: { borderRadius: corner.full, alignItems: 'center', justifyContent: 'center' },
});

export default memo(IconDisc);
