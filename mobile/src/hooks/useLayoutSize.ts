import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** A view's last size while it was shown, and the `onLayout` that measures it. */
export function useLayoutSize(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(estimate);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    if (width === 0) return;
    setSize((last) => (last.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout];
}
