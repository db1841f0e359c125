import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SIGN_COLOURS } from '../../theme';
import Copy from '../Copy';
import type { SignFace } from './signMarks';

const POINTERS: Partial<Record<SignFace['kind'], string>> = {
  height: 'M41 19h18l-9 12zM41 81h18l-9-12z',
  width: 'M13 42v16l8-8zM87 42v16l-8-8z',
  length: 'M30 71l8-5v3.5h24V66l8 5-8 5v-3.5H38V76z',
};

/** A red-ringed UK limit sign. It is a picture: the words beside it say the same. */
const LimitRoundel = ({ kind, text, size = 44 }: SignFace & { size?: number }): ReactElement => {
  const room = kind === 'width' ? 0.9 : 1.15;
  const fontSize = size * Math.min(0.32, room / Math.max(text.length, 1));
  return (
    <View aria-hidden style={[styles.sign, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Circle
          cx={50}
          cy={50}
          r={44}
          fill={SIGN_COLOURS.face}
          stroke={SIGN_COLOURS.red}
          strokeWidth={11}
        />
        {POINTERS[kind] && <Path d={POINTERS[kind]} fill={SIGN_COLOURS.ink} />}
      </Svg>
      <Copy fixedSize style={[styles.figures, { fontSize }]}>
        {text}
      </Copy>
    </View>
  );
};

const styles = StyleSheet.create({
  sign: { alignItems: 'center', justifyContent: 'center' },
  figures: { color: SIGN_COLOURS.ink, fontWeight: '700', letterSpacing: -0.4 },
});

export default memo(LimitRoundel);
