import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';

import { TextScaleContext } from '../hooks/useTextScale';
import TextScaleProbe from './TextScaleProbe';

const TextScaleProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [scale, setScale] = useState(PixelRatio.getFontScale());
  return (
    <TextScaleContext value={scale}>
      <TextScaleProbe onScale={setScale} />
      {children}
    </TextScaleContext>
  );
};

export default memo(TextScaleProvider);
