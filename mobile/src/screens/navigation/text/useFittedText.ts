import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../../hooks/useLayoutSize';
import { useTextScale } from '../../../hooks/useTextScale';

const SMALLEST_POINTS = 14;
const LEAST_BOOST = -3;
/** The most that one point can add to the screen's height, by wrapping lines. */
const HEIGHT_PER_POINT = 50;
/** A first guess from the screen's shorter side, so that fitting takes only a frame or two. */
const SIDE_PER_POINT = 28;

interface FittedText {
  boost: number;
  onContentLayout(event: LayoutChangeEvent): void;
}

/**
 * A driver cannot scroll, so text is as large as the system asks only for as long as it all fits.
 * What fits is remembered for each number of banners, so sizes stay steady from turn to turn.
 */
export function useFittedText(stage: Size, bannerCount: number): FittedText {
  const scale = useTextScale();
  const [ceilings, setCeilings] = useState<Record<string, number>>({});
  const keyFor = (banners: number): string => `${stage.width} ${stage.height} ${banners}`;

  const room = Math.min(stage.width, stage.height) / SIDE_PER_POINT;
  let boost = Math.max(0, Math.round(Math.min(room, (scale - 1) * SMALLEST_POINTS)));
  for (let banners = 0; banners <= bannerCount; banners++) {
    boost = Math.min(boost, ceilings[keyFor(banners)] ?? boost);
  }

  const onContentLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const overflow = Math.round(layout.height) - stage.height;
    if (overflow <= 0 || Math.round(layout.width) !== stage.width) return;
    const smaller = Math.max(LEAST_BOOST, boost - Math.ceil(overflow / HEIGHT_PER_POINT));
    setCeilings((known) => ({ ...known, [keyFor(bannerCount)]: smaller }));
  };

  return { boost, onContentLayout };
}
