import { MAX_SEARCH_LENGTH } from '@wide-berth/core';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';

import RoundButton from '../../components/RoundButton';
import { useCappedTextScale, useLargeText } from '../../hooks/useTextScale';
import { corner, getTextScaleStyle, lift, space, themedStyles, useTheme } from '../../theme';

interface Props {
  text: string;
  placeholder: string;
  busy: boolean;
  onChange: (text: string) => void;
  onBack: () => void;
}

const SearchField = ({ text, placeholder, busy, onChange, onBack }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const { colours, tones } = useTheme();
  const largeText = useLargeText();
  const cappedScale = useCappedTextScale();
  const input = useRef<TextInput>(null);
  const clear = (): void => {
    onChange('');
    input.current?.focus();
  };
  return (
    <View style={styles.bar}>
      <RoundButton icon="arrow-back" label={t('common:back')} onPress={onBack} />
      <TextInput
        ref={input}
        aria-label={t('field')}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={largeText ? t('field') : placeholder}
        placeholderTextColor={colours.muted}
        value={text}
        onChangeText={onChange}
        maxFontSizeMultiplier={cappedScale}
        style={[styles.input, getTextScaleStyle(cappedScale)]}
      />
      {busy && <ActivityIndicator aria-hidden color={tones.brand.ink} />}
      {text !== '' && (
        <RoundButton icon="close-circle" ink="muted" label={t('clear')} onPress={clear} />
      )}
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.m,
    backgroundColor: colours.card,
    ...lift.mid,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.xs,
    fontSize: 16,
    color: colours.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));

export default memo(SearchField);
