import { memo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLargeText } from '../hooks/useTextScale';
import { space, themedStyles, type Tone } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';
import IconDisc from './IconDisc';

interface Props {
  label: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** Takes the chevron's place, outside the pressable area. */
  trailing?: ReactNode;
}

const Row = ({ label, hint, icon, tone, onPress, trailing }: Props): ReactElement => {
  const styles = useStyles();
  const roomy = !useLargeText();
  const content = (
    <>
      {icon && roomy && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.words}>
        <Copy variant="strong" ink={tone === 'danger' ? tone : 'plain'}>
          {label}
        </Copy>
        {!!hint && (
          <Copy variant="caption" ink="muted">
            {hint}
          </Copy>
        )}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
          {trailing === undefined && <Icon name="chevron-forward" size={18} ink="muted" />}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  pressed: { backgroundColor: colours.well },
  words: { flex: 1, gap: 2 },
  trailing: { paddingRight: space.s },
}));

export default memo(Row);
