import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import type { ArrowDrawing } from './arrowPaths';

export const FAINT = 0.35;

const Arrow = ({ ghost, shaft, head, island }: ArrowDrawing): ReactElement => {
  const colour = useTheme().colours.onSolid;
  return (
    <G
      fill="none"
      stroke={colour}
      strokeWidth={island ? 5 : 6}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {!!ghost && <Path d={ghost} opacity={FAINT} />}
      <Path d={shaft} />
      <Path d={head} fill={colour} strokeWidth={3} />
    </G>
  );
};

export default memo(Arrow);
