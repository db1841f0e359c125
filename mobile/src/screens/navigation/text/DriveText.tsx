import { type ComponentProps, createContext, memo, type ReactElement, useContext } from 'react';

import Copy from '../../../components/Copy';

/** Points to add to the smallest text. `useFittedText` works it out. */
export const TextBoostContext = createContext(0);

/** As in the system's own text sizes, small text grows most. Warnings grow ahead of the rest. */
const SIZES = {
  huge: { variant: 'display', points: 36, growth: 0.2 },
  large: { variant: 'title', points: 22, growth: 0.35 },
  medium: { variant: 'heading', points: 17, growth: 0.6 },
  warning: { variant: 'label', points: 14, growth: 1 },
  small: { variant: 'label', points: 14, growth: 0.2 },
} as const;

const SPACE_BEFORE_UNIT = /(\d) (?=(?:[ck]?m|mi|yd|t|min)\b)/g;

/** Uses a no-break space, so that a line never ends between a number and its unit. */
const joinUnits = (text: string): string => text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');

interface Props extends Omit<ComponentProps<typeof Copy>, 'variant' | 'fixedSize'> {
  size: keyof typeof SIZES;
}

const DriveText = ({ size, style, children, ...rest }: Props): ReactElement => {
  const { variant, points, growth } = SIZES[size];
  const boost = useContext(TextBoostContext);
  // On a crowded screen the rest shrinks, but a warning keeps at least its default size.
  const fontSize = Math.round(points + growth * (size === 'warning' ? Math.max(0, boost) : boost));
  return (
    <Copy
      fixedSize
      variant={variant}
      style={[{ fontSize, lineHeight: Math.round(fontSize * 1.2), flexShrink: 1 }, style]}
      {...rest}
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </Copy>
  );
};

export default memo(DriveText);
