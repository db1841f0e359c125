import { memo, useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';

import type { ScreenPoint } from '../../../services/map';

interface Props extends ViewProps {
  /** Given where the finger landed in this view, gives the function that follows its travel. */
  onGrab: (landed: ScreenPoint) => (travel: ScreenPoint) => void;
  onRelease?: () => void;
}

const DragArea = ({ onGrab, onRelease, ...view }: Props): ReactElement => {
  const follow = useRef<(event: GestureResponderEvent) => void>(undefined);
  return (
    <View
      {...view}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY, locationX, locationY } }) => {
        const onTravel = onGrab({ x: locationX, y: locationY });
        follow.current = ({ nativeEvent }) =>
          onTravel({ x: nativeEvent.pageX - pageX, y: nativeEvent.pageY - pageY });
      }}
      onResponderMove={(event) => follow.current?.(event)}
      onResponderRelease={onRelease}
    />
  );
};

export default memo(DragArea);
