import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';

import { UNSCALED, useTheme } from '../theme';
import { inkColour, type Ink } from './ink';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  ink?: Ink;
}

const Icon = ({ name, size = 20, ink = 'plain' }: Props): ReactElement => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={inkColour(useTheme(), ink)}
    style={UNSCALED}
  />
);

export default memo(Icon);
