import { memo, useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useCappedTextScale } from '../hooks/useTextScale';
import { corner, getTextScaleStyle, space, themedStyles, useTheme } from '../theme';
import Copy from './Copy';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  /** A unit, shown inside the field. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

const TextField = ({
  label,
  hint,
  error,
  suffix,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement => {
  const styles = useStyles();
  const { colours } = useTheme();
  const cappedScale = useCappedTextScale();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Copy variant="label">{label}</Copy>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={cappedScale}
          style={[styles.input, getTextScaleStyle(cappedScale)]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {!!suffix && <Copy ink="muted">{suffix}</Copy>}
      </View>
      {!!error && (
        <Copy role="alert" variant="label" ink="danger">
          {error}
        </Copy>
      )}
      {!!hint && (
        <Copy variant="caption" ink="muted">
          {hint}
        </Copy>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colours, tones }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.m,
    borderRadius: corner.m,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.card,
  },
  focused: { borderColor: tones.brand.solid, boxShadow: `0 0 0 1px ${tones.brand.solid}` },
  invalid: { borderColor: tones.danger.solid, boxShadow: `0 0 0 1px ${tones.danger.solid}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: space.m,
    fontSize: 16,
    color: colours.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default memo(TextField);
