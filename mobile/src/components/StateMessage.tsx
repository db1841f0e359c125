import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { corner, space, useTheme } from '../theme';
import Button from './Button';
import Copy from './Copy';
import type { IconName } from './Icon';
import IconDisc from './IconDisc';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface Props {
  state: 'loading' | 'empty' | 'error';
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconName;
  action?: LabelledAction;
}

const StateMessage = ({
  state,
  title,
  message,
  icon = 'alert-circle-outline',
  action,
}: Props): ReactElement => {
  const { tones } = useTheme();
  return (
    <View role={state === 'error' ? 'alert' : undefined} aria-live="polite" style={styles.centre}>
      {state === 'loading' ? (
        <ActivityIndicator aria-hidden size="large" color={tones.brand.ink} />
      ) : (
        <IconDisc icon={icon} size={64} tone={state === 'error' ? 'danger' : 'brand'} />
      )}
      <Copy variant="heading" centred>
        {title}
      </Copy>
      {!!message && (
        <Copy ink="muted" centred>
          {message}
        </Copy>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingVertical: space.xl,
    paddingHorizontal: space.l,
  },
  action: {
    maxWidth: '100%',
    marginTop: space.s,
    paddingHorizontal: space.xl,
    borderRadius: corner.xl,
  },
});

export default memo(StateMessage);
