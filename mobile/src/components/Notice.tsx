import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLargeText } from '../hooks/useTextScale';
import { corner, PRESSED, space, TOUCH_TARGET, useTheme, type Tone } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';
import RoundButton from './RoundButton';
import type { LabelledAction } from './StateMessage';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
  /** Shows a close button. */
  onDismiss?: () => void;
}

/** A tinted message that stays on the screen for as long as it is true. */
const Notice = ({
  message,
  title,
  tone = 'caution',
  icon = 'warning',
  action,
  onDismiss,
}: Props): ReactElement => {
  const { t } = useTranslation('common');
  const { tones } = useTheme();
  const largeText = useLargeText();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      {!largeText && <Icon name={icon} size={18} ink={tone} />}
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
      {onDismiss && (
        <View style={styles.dismiss}>
          <RoundButton icon="close" ink={tone} label={t('dismiss')} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.s, padding: space.m, borderRadius: corner.m },
  words: { flex: 1, gap: 2 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginBottom: -space.s },
  dismiss: { margin: -space.s },
  link: { textDecorationLine: 'underline' },
});

export default memo(Notice);
