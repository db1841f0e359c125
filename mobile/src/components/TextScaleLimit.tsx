import { memo, type ReactElement, type ReactNode } from 'react';

import { CappedTextScaleContext, useTextScale } from '../hooks/useTextScale';

interface Props {
  maxScale: number;
  children: ReactNode;
}

/** Text in `children` follows the system's text size up to `maxScale`. */
const TextScaleLimit = ({ maxScale, children }: Props): ReactElement => (
  <CappedTextScaleContext value={useTextScale() > maxScale ? maxScale : undefined}>
    {children}
  </CappedTextScaleContext>
);

export default memo(TextScaleLimit);
