import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../../hooks/useLayoutSize';
import type { ScreenPoint } from '../../../services/map';
import { corner, lift, themedStyles, TOUCH_TARGET, useTheme } from '../../../theme';
import DragArea from './DragArea';
import { cornersOf, type Frame } from './frame';

interface Props {
  frame: Frame;
  stage: Size;
  refused: boolean;
  /** The next drag anywhere draws a new rectangle. */
  drawing: boolean;
  onDrag: (anchor: ScreenPoint, finger: ScreenPoint) => void;
  onDrawn: () => void;
}

const FrameOverlay = ({ frame, stage, refused, drawing, onDrag, onDrawn }: Props): ReactElement => {
  const styles = useStyles();
  const borderColor = useTheme().tones[refused ? 'danger' : 'brand'].solid;
  const corners = cornersOf(frame, stage);
  const pull = (anchor: ScreenPoint, from: ScreenPoint) => (travel: ScreenPoint) =>
    onDrag(anchor, { x: from.x + travel.x, y: from.y + travel.y });
  const outside = {
    borderTopWidth: frame.top,
    borderRightWidth: frame.right,
    borderBottomWidth: frame.bottom,
    borderLeftWidth: frame.left,
  };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.shade, outside]} />
      <View style={[styles.rectangle, frame, { borderColor }]} />
      {corners.map((point, i) => (
        <DragArea
          key={i}
          style={[
            styles.handle,
            { left: point.x - TOUCH_TARGET / 2, top: point.y - TOUCH_TARGET / 2 },
          ]}
          onGrab={() => pull(corners[(i + 2) % corners.length], point)}
        >
          <View style={[styles.knob, { borderColor }]} />
        </DragArea>
      ))}
      {drawing && (
        <DragArea
          style={StyleSheet.absoluteFill}
          onGrab={(landed) => pull(landed, landed)}
          onRelease={onDrawn}
        />
      )}
    </>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  shade: { borderColor: colours.scrim, opacity: 0.4, pointerEvents: 'none' },
  rectangle: { position: 'absolute', borderWidth: 2, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderWidth: 4,
    borderRadius: corner.full,
    backgroundColor: colours.onSolid,
    ...lift.mid,
  },
}));

export default memo(FrameOverlay);
