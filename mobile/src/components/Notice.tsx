import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { corner, PRESSED, space, TOUCH_TARGET, useTheme, type Tone } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';
import type { LabelledAction } from './StateMessage';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

/** A tinted message that stays on the screen for as long as it is true. */
const Notice = ({
  message,
  title,
  tone = 'caution',
  icon = 'warning',
  action,
}: Props): ReactElement => (
  <View
    aria-live="polite"
    style={[styles.notice, { backgroundColor: useTheme().tones[tone].tint }]}
  >
    <Icon name={icon} size={18} ink={tone} />
    <View style={styles.words}>
      {!!title && (
        <Copy variant="label" ink={tone}>
          {title}
        </Copy>
      )}
      <Copy variant="caption" ink={tone}>
        {message}
      </Copy>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          style={({ pressed }) => [styles.action, pressed && PRESSED]}
        >
          <Copy variant="label" ink={tone} style={styles.link}>
            {action.label}
          </Copy>
        </Pressable>
      )}
    </View>
  </View>
);

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: corner.m },
  words: { flex: 1, gap: 2 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -space.s },
  link: { textDecorationLine: 'underline' },
});

export default memo(Notice);
