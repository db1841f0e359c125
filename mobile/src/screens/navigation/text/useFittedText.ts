import { type RefObject, useLayoutEffect, useState } from 'react';
import type { View } from 'react-native';

import type { Size } from '../../../hooks/useLayoutSize';
import { useTextScale } from '../../../hooks/useTextScale';

const SMALLEST_POINTS = 14;
const MIN_BOOST = -3;
/** Limits the first guess by the screen's shorter side, so that fitting takes few renders. */
const SIDE_PER_POINT = 28;

/**
 * Returns the points to add to the smallest text. A driver cannot scroll, so text follows the system
 * size only as far as `content` fits in `stage`. The result is cached for each `contentKey`, which
 * keeps sizes steady from turn to turn.
 */
export function useFittedText(
  content: RefObject<View | null>,
  stage: Size,
  contentKey: string,
): number {
  const scale = useTextScale();
  const [fittedBoosts, setFittedBoosts] = useState<Record<string, number>>({});
  const cacheKey = [stage.width, stage.height, scale, contentKey].join();

  const maxBoost = Math.min(stage.width, stage.height) / SIDE_PER_POINT;
  const systemBoost = Math.max(0, (scale - 1) * SMALLEST_POINTS);
  const boost = fittedBoosts[cacheKey] ?? Math.round(Math.min(maxBoost, systemBoost));

  // Runs after every render and before paint, so an overflowing layout is never shown.
  // eslint-disable-next-line react-hooks/exhaustive-deps -- MIN_BOOST bounds the re-renders
  useLayoutEffect(() => {
    const overflows = (content.current?.offsetHeight ?? 0) > stage.height + 1;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the state depends on a measurement
    if (overflows && boost > MIN_BOOST) setFittedBoosts({ ...fittedBoosts, [cacheKey]: boost - 1 });
  });

  return boost;
}
