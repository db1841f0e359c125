import { memo, type ComponentProps, type ReactElement } from 'react';

import { useTextScale } from '../../hooks/useTextScale';
import { typeScale } from '../../theme';
import Copy from '../Copy';

const MAX_SCALE = 1.5;

type Props = ComponentProps<typeof Copy> & { size?: number };

/** Text that stays over a map. It grows with the system's text size, but never hides the map. */
const MapCopy = ({ variant = 'body', size, style, ...rest }: Props): ReactElement => {
  const fontSize = (size ?? typeScale[variant].fontSize) * Math.min(useTextScale(), MAX_SCALE);
  return <Copy fixedSize variant={variant} style={[{ fontSize }, style]} {...rest} />;
};

export default memo(MapCopy);
