import { memo, type ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useCappedTextScale } from '../hooks/useTextScale';
import { getTextScaleStyle, typeScale, UNSCALED, useTheme } from '../theme';
import { inkColour, type Ink } from './ink';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  ink?: Ink;
  centred?: boolean;
  /** Ignores the system text size. Only for text inside a sign or another fixed drawing. */
  fixedSize?: boolean;
}

/** All of the app's text. It wraps and is never cut short. */
const Copy = ({
  variant = 'body',
  ink = 'plain',
  centred,
  fixedSize,
  style,
  ...rest
}: Props): ReactElement => {
  const color = inkColour(useTheme(), ink);
  const cappedScale = useCappedTextScale();
  return (
    <Text
      allowFontScaling={!fixedSize}
      maxFontSizeMultiplier={cappedScale}
      style={[
        typeScale[variant],
        { color, maxWidth: '100%', userSelect: 'none' },
        centred && { textAlign: 'center' },
        getTextScaleStyle(cappedScale),
        fixedSize && UNSCALED,
        style,
      ]}
      {...rest}
    />
  );
};

export default memo(Copy);
