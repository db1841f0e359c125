import type { RoadStatus } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../theme';
import { STATUS_PATTERNS } from './statusPatterns';

const LENGTH = 24;
const THICKNESS = 7;
const { clear, narrow, restricted } = STATUS_PATTERNS;

const lineFrom = (x: number): string => `M${x} ${THICKNESS / 2}H${LENGTH}`;
const HATCHING = [-1, 0, 1, 2, 3]
  .map((i) => `M${i * THICKNESS} ${THICKNESS * 1.5}l${THICKNESS * 2} ${THICKNESS * -2}`)
  .join('');

/** A short stretch of road, as the map draws it. */
const StatusSwatch = ({ status }: { status: RoadStatus }): ReactElement => {
  const { statuses, colours } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={LENGTH} height={THICKNESS}>
        <Path
          d={lineFrom(0)}
          stroke={statuses[status]}
          strokeWidth={THICKNESS * (status === 'clear' ? clear.width : 1)}
        />
        {status === 'narrow' && (
          <Path
            d={lineFrom(0.5)}
            stroke={narrow.colour}
            strokeWidth={THICKNESS * narrow.width}
            strokeDasharray={[THICKNESS * narrow.dash, THICKNESS * narrow.gap]}
          />
        )}
        {status === 'restricted' && (
          <Path
            d={lineFrom(THICKNESS / 2)}
            stroke={restricted.colour}
            strokeWidth={THICKNESS * restricted.width}
            strokeDasharray={[0.01, THICKNESS * restricted.gap]}
            strokeLinecap="round"
          />
        )}
        {status === 'unknown' && (
          <>
            <Path
              d={HATCHING}
              stroke={colours.card}
              strokeOpacity={0.7}
              strokeWidth={THICKNESS * 0.35}
            />
            <Path
              d={`M0 0H${LENGTH}M0 ${THICKNESS}H${LENGTH}`}
              stroke={statuses.unknown}
              strokeWidth={1.4}
            />
          </>
        )}
      </Svg>
    </View>
  );
};

export default memo(StatusSwatch);
