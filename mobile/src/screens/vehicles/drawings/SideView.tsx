import type { VehicleKind } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { GROUND_Y, OUTLINES, WHEEL_RADIUS } from './outlines';

export interface SideViewProps {
  kind: VehicleKind;
  colour: string;
  /** What lies behind, which shows through the glass and round the wheels. */
  ground: string;
}

const SideView = ({ kind, colour, ground }: SideViewProps): ReactElement => {
  const { body, glass, fittings, wheels } = OUTLINES[kind];
  const axleY = GROUND_Y - WHEEL_RADIUS;
  return (
    <G>
      <Path d={body} fill={colour} />
      <Path d={glass} fill={ground} />
      <Path d={fittings} stroke={colour} strokeWidth={1.6} strokeLinecap="round" fill="none" />
      {wheels.map((x) => (
        <G key={x}>
          <Circle cx={x} cy={axleY} r={WHEEL_RADIUS + 1} fill={ground} />
          <Circle
            cx={x}
            cy={axleY}
            r={WHEEL_RADIUS - 1.7}
            fill={ground}
            stroke={colour}
            strokeWidth={3}
          />
        </G>
      ))}
    </G>
  );
};

export default memo(SideView);
