import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ScreenPoint } from '../../src/services/map';
import { corner, lift, lightTheme } from '../../src/theme';

const SIZE = 52;

/** Stands still on the screen while the map glides beneath it, so it can never judder. */
const VehicleArrow = ({ x, y }: ScreenPoint): ReactElement => (
  <View aria-hidden style={[styles.disc, { left: x - SIZE / 2, top: y - SIZE / 2 }]}>
    <Svg width={SIZE} height={SIZE} viewBox="0 0 44 44">
      <Path d="M22 7 34 34 22 28 10 34z" fill={lightTheme.route.line} />
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    borderRadius: corner.full,
    backgroundColor: lightTheme.colours.card,
    // Lies flat on the tilted map.
    transform: [{ scaleY: 0.8 }],
    pointerEvents: 'none',
    ...lift.high,
  },
});

export default memo(VehicleArrow);
