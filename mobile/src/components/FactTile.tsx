import { memo, type ReactElement } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { corner, lift, PRESSED, space, themedStyles } from '../theme';
import Copy from './Copy';
import type { Ink } from './ink';

interface Props {
  label: string;
  value: string;
  note?: string | null;
  ink?: Ink;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

const FactTile = ({ label, value, note, ink, onPress, style }: Props): ReactElement => {
  const styles = useStyles();
  const content = (
    <>
      <Copy variant="caption" ink="muted" style={styles.label}>
        {label}
      </Copy>
      <Copy variant="strong" ink={ink}>
        {value}
      </Copy>
      {!!note && (
        <Copy variant="caption" ink="muted">
          {note}
        </Copy>
      )}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.tile, pressed && PRESSED, style]}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible style={[styles.tile, style]}>
      {content}
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: 2,
    padding: space.s,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.low,
  },
  label: { fontSize: 12 },
}));

export default memo(FactTile);
