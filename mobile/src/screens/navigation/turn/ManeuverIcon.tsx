import type { ManeuverType, Step } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import Svg, { Text } from 'react-native-svg';

import Icon, { type IconName } from '../../../components/Icon';
import { useTheme } from '../../../theme';
import Arrow from './Arrow';
import { maneuverArrow } from './arrowPaths';

const PICTURES: Partial<Record<ManeuverType, IconName>> = {
  arrive: 'flag',
  ferry_board: 'boat',
  ferry_leave: 'boat',
};

const ManeuverIcon = ({ step, size }: { step: Step; size: number }): ReactElement => {
  const { colours } = useTheme();
  const picture = PICTURES[step.maneuverType];
  if (picture) return <Icon name={picture} size={size * 0.8} ink="onSolid" />;
  const drawing = maneuverArrow(step);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Arrow {...drawing} />
      {drawing.island && step.maneuverType === 'roundabout' && (
        <Text
          x={drawing.island[0]}
          y={drawing.island[1] + 4.3}
          fill={colours.onSolid}
          fontFamily="sans-serif"
          fontSize={12}
          fontWeight="bold"
          textAnchor="middle"
        >
          {step.exit}
        </Text>
      )}
    </Svg>
  );
};

export default memo(ManeuverIcon);
