import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { ToastKind } from '../services/toasts';
import { corner, lift, space, themedStyles, type Tone } from '../theme';
import Copy from './Copy';
import Icon, { type IconName } from './Icon';

const LOOKS: Record<ToastKind, { name: IconName; ink: Tone }> = {
  success: { name: 'checkmark-circle', ink: 'good' },
  info: { name: 'information-circle', ink: 'brand' },
  error: { name: 'alert-circle', ink: 'danger' },
};

const ToastCard = ({
  type,
  text1,
  text2,
  isVisible,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null => {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Pressable role="alert" onPress={() => hide()} style={styles.card}>
      <Icon {...LOOKS[type as ToastKind]} size={22} />
      <View style={styles.words}>
        <Copy variant="strong">{text1}</Copy>
        {!!text2 && (
          <Copy variant="caption" ink="muted">
            {text2}
          </Copy>
        )}
      </View>
    </Pressable>
  );
};

const drawToast: ToastConfig[string] = (toast) => <ToastCard {...toast} />;
const CONFIG: Record<ToastKind, ToastConfig[string]> = {
  success: drawToast,
  info: drawToast,
  error: drawToast,
};

const ToastHost = (): ReactElement => (
  <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + space.s} />
);

const useStyles = themedStyles(({ colours }) => ({
  card: {
    width: '92%',
    maxWidth: 420,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
    ...lift.high,
  },
  words: { flex: 1 },
}));

export default memo(ToastHost);
