import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { HazardMark } from '../../services/map';
import { SIGN_COLOURS } from '../../theme';

const SIZE = 40;
const STROKES: Record<HazardMark['symbol'], string> = {
  water: 'M38 57q6-6 12 0t12 0M32 69q6-6 12 0t12 0t12 0',
  steep: 'M33 73h33V68L59 55zM46 70l13-8 2 8z',
  bend: 'M42 73V56a8 8 0 0 1 16 0v10',
  bridge: 'M38 73V63a12 12 0 0 1 24 0v10',
  narrows: 'M39 74v-8l6-8V46M61 74v-8l-6-8V46',
  other: 'M50 42v20M50 72v1',
};

/** A UK warning sign. It is a picture: the words beside it say the same. */
const HazardTriangle = ({ symbol }: Pick<HazardMark, 'symbol'>): ReactElement => (
  <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 100 100">
    <Path
      d="M50 11L93 86H7z"
      fill={SIGN_COLOURS.face}
      stroke={SIGN_COLOURS.red}
      strokeWidth={10}
      strokeLinejoin="round"
    />
    <Path
      d={STROKES[symbol]}
      fill="none"
      stroke={SIGN_COLOURS.ink}
      strokeWidth={6}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);

export default memo(HazardTriangle);
