import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, useWindowDimensions } from 'react-native';

import { TextScaleContext } from '../hooks/useTextScale';
import { MAX_TEXT_SCALE } from '../theme';
import TextScaleLimit from './TextScaleLimit';
import TextScaleProbe from './TextScaleProbe';

/** Points of screen width per unit of text scale. With less, list rows break inside words. */
const WIDTH_PER_TEXT_SCALE = 160;

const TextScaleProvider = ({ children }: { children: ReactNode }): ReactElement => {
  const [scale, setScale] = useState(PixelRatio.getFontScale());
  const { width, height } = useWindowDimensions();
  const maxScale = Math.max(MAX_TEXT_SCALE.content, Math.min(width, height) / WIDTH_PER_TEXT_SCALE);
  return (
    <TextScaleContext value={scale}>
      <TextScaleProbe onScale={setScale} />
      <TextScaleLimit maxScale={maxScale}>{children}</TextScaleLimit>
    </TextScaleContext>
  );
};

export default memo(TextScaleProvider);
