import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLargeText } from '../../hooks/useTextScale';
import { TOUCH_TARGET } from '../../theme';

/** The grip is a full-size target, and this much of it stands clear above the sheet's edge. */
export const GRIP_OVERHANG = 22;
export const STOPS = { low: 0, middle: 1, high: 2 } as const;

const SIDE_WIDTH = 380;
const SIDE_SHARE = 0.55;
const MIDDLE_SHARE = 0.56;
const LOW_CONTENT = 56;
const MIDDLE_CONTENT = 170;

export interface PanelLayout {
  /** In landscape the panel stands beside the map. */
  beside: boolean;
  sideWidth: number;
  stageHeight: number;
  footerHeight: number;
  snapPoints: number[];
  stop: number;
  /** How much of the map the panel hides. At its highest it counts as at its middle stop. */
  covers: { left: number; bottom: number };
  coversAtMiddle: { left: number; bottom: number };
  setStop(stop: number): void;
  onStageLayout(event: LayoutChangeEvent): void;
  onFooterLayout(event: LayoutChangeEvent): void;
}

/**
 * Where a map screen's panel rests. The screen needs this too, to keep the camera clear of it.
 * At its highest, where it opens with large text, the sheet leaves `headroom` free for a header.
 */
export function usePanelLayout(headroom = 0): PanelLayout {
  const safe = useSafeAreaInsets();
  const [stage, onStageLayout] = useLayoutSize(useWindowDimensions());
  const [footer, onFooterLayout] = useLayoutSize({ width: 0, height: 0 });
  const [stop, setStop] = useState<number>(useLargeText() ? STOPS.high : STOPS.middle);

  return useMemo(() => {
    const beside = stage.width > stage.height;
    const sideWidth = safe.left + Math.min(SIDE_WIDTH, Math.round(stage.width * SIDE_SHARE));
    const frame = footer.height + TOUCH_TARGET;
    const high = stage.height - safe.top - headroom;
    const middle = Math.min(
      Math.max(Math.round(stage.height * MIDDLE_SHARE), frame + MIDDLE_CONTENT),
      high - 1,
    );
    const low = Math.min(frame + LOW_CONTENT, middle - 1);
    const hiddenBy = (height: number): PanelLayout['covers'] =>
      beside ? { left: sideWidth, bottom: 0 } : { left: 0, bottom: height - GRIP_OVERHANG };
    return {
      beside,
      sideWidth,
      stageHeight: stage.height,
      footerHeight: footer.height,
      snapPoints: [low, middle, high],
      stop,
      covers: hiddenBy(stop === STOPS.low ? low : middle),
      coversAtMiddle: hiddenBy(middle),
      setStop,
      onStageLayout,
      onFooterLayout,
    };
  }, [footer.height, headroom, onFooterLayout, onStageLayout, safe.left, safe.top, stage, stop]);
}
