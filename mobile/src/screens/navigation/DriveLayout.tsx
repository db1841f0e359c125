import { memo, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLargeText } from '../../hooks/useTextScale';
import type { MapInsets } from '../../services/map';
import { corner, lift, space, themedStyles } from '../../theme';
import { TextBoostContext } from './text/DriveText';
import { useFittedText } from './text/useFittedText';

const SIDE_WIDTH = 360;
const UNMEASURED = { width: 0, height: 0 };

interface Props {
  map: ReactNode;
  head: ReactNode;
  banners: ReactElement[];
  mapControls: ReactNode;
  /** The warning strip, and the controls beneath it. */
  foot: ReactNode;
  /** Changes when the panels show a different kind of content, which refits the text. */
  contentKey: string;
  onMapInsets: (insets: MapInsets) => void;
}

/** Stacked in portrait and split in landscape, over one map that is never remounted. */
const DriveLayout = ({
  map,
  head,
  banners,
  mapControls,
  foot,
  contentKey,
  onMapInsets,
}: Props): ReactElement => {
  const styles = useStyles();
  const safe = useSafeAreaInsets();
  const [stage, onStageLayout] = useLayoutSize(useWindowDimensions());
  const [above, onAboveLayout] = useLayoutSize(UNMEASURED);
  const [below, onBelowLayout] = useLayoutSize(UNMEASURED);
  const enlarged = useLargeText();
  const panels = useRef<View>(null);
  const boost = useFittedText(panels, stage, contentKey);

  const split = stage.width > stage.height;
  // Large text needs both columns, and the map gives way.
  const footBeside = split && !enlarged;
  const bannersBeside = split && enlarged;
  const [top, right, bottom, left] = [safe.top, safe.right, safe.bottom, safe.left].map((inset) =>
    Math.max(inset, space.s),
  );
  const sideWidth = Math.min(SIDE_WIDTH, (stage.width - left - right) / 2);
  const mapLeft = split ? left + sideWidth : 0;

  useEffect(() => {
    onMapInsets({
      top: top + above.height,
      right: safe.right,
      bottom: bottom + below.height,
      left: mapLeft,
    });
  }, [onMapInsets, top, safe.right, bottom, mapLeft, above.height, below.height]);

  const footCard = <View style={styles.foot}>{foot}</View>;
  const frame = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <View style={styles.stage} onLayout={onStageLayout}>
      {map}
      <TextBoostContext value={boost}>
        <View
          style={[styles.panels, frame, { width: stage.width, minHeight: stage.height }]}
          ref={panels}
        >
          {split && (
            <View style={[styles.stack, footBeside && styles.spread, { width: sideWidth }]}>
              {head}
              {bannersBeside && banners}
              {footBeside && footCard}
            </View>
          )}
          <View style={styles.overMap}>
            <View style={styles.stack} onLayout={onAboveLayout}>
              {!split && head}
              {!bannersBeside && banners}
            </View>
            {mapControls}
            <View onLayout={onBelowLayout}>{!footBeside && footCard}</View>
          </View>
        </View>
      </TextBoostContext>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colours.page },
  panels: { position: 'absolute', flexDirection: 'row', gap: space.s, pointerEvents: 'box-none' },
  stack: { gap: 6, pointerEvents: 'box-none' },
  spread: { justifyContent: 'space-between' },
  overMap: { flex: 1, pointerEvents: 'box-none' },
  foot: { borderRadius: corner.l, backgroundColor: colours.card, ...lift.high },
}));

export default memo(DriveLayout);
