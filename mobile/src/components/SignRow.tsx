import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLargeText } from '../hooks/useTextScale';
import { space, themedStyles, TOUCH_TARGET } from '../theme';
import Copy from './Copy';
import Icon from './Icon';

interface Props {
  /** A sign, swatch or icon. */
  picture: ReactNode;
  title: string;
  detail?: string;
  onPress?: () => void;
}

/** A row led by a picture. Large text drops below the picture rather than squeezing beside it. */
const SignRow = ({ picture, title, detail, onPress }: Props): ReactElement => {
  const styles = useStyles();
  const stacked = useLargeText();
  const row = [styles.row, stacked && styles.stacked];
  const content = (
    <>
      <View style={styles.picture}>{picture}</View>
      <View style={[styles.words, !stacked && styles.beside]}>
        <Copy variant="strong">{title}</Copy>
        {!!detail && (
          <Copy variant="caption" ink="muted">
            {detail}
          </Copy>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [row, pressed && styles.pressed]}
    >
      {content}
      {!stacked && <Icon name="chevron-forward" size={18} ink="muted" />}
    </Pressable>
  ) : (
    <View style={row}>{content}</View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  pressed: { backgroundColor: colours.well },
  picture: { width: TOUCH_TARGET, alignItems: 'center' },
  words: { gap: 2 },
  beside: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
}));

export default memo(SignRow);
