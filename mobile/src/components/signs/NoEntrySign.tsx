import { memo, type ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { SIGN_COLOURS } from '../../theme';

const SIZE = 40;

/** The UK's "No entry" sign. It is a picture: the words beside it say the same. */
const NoEntrySign = (): ReactElement => (
  <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
    <Circle cx={50} cy={50} r={50} fill={SIGN_COLOURS.red} />
    <Rect x={14} y={40} width={72} height={20} fill={SIGN_COLOURS.face} />
  </Svg>
);

export default memo(NoEntrySign);
