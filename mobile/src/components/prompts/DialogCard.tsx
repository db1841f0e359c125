import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLargeText } from '../../hooks/useTextScale';
import { COLUMN_WIDTH, corner, lift, space, themedStyles } from '../../theme';
import Button from '../Button';
import Copy from '../Copy';
import IconDisc from '../IconDisc';
import TextField from '../TextField';
import type { Question, TextQuestion } from './usePrompts';

interface Props {
  question: Question & Partial<TextQuestion>;
  onAnswer: (text: string | null) => void;
}

const DialogCard = ({ question, onAnswer }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { title, message, icon, tone, field, confirmLabel, cancelLabel = t('cancel') } = question;
  const largeText = useLargeText();
  const [text, setText] = useState(field?.initial ?? '');
  const answered = !field || text.trim() !== '';
  const accept = (): void => {
    if (answered) onAnswer(text.trim());
  };
  return (
    <View style={[styles.card, largeText && styles.wide]}>
      <View style={styles.words}>
        {icon && !largeText && <IconDisc icon={icon} tone={tone} size={56} />}
        <Copy role="heading" variant="heading" centred>
          {title}
        </Copy>
        {!!message && (
          <Copy ink="muted" centred>
            {message}
          </Copy>
        )}
      </View>
      {field && (
        <TextField
          autoFocus
          selectTextOnFocus
          label={field.label}
          maxLength={field.maxLength}
          value={text}
          onChangeText={setText}
          onSubmitEditing={accept}
        />
      )}
      <View style={styles.buttons}>
        <Button label={confirmLabel} tone={tone} disabled={!answered} onPress={accept} />
        {cancelLabel !== null && (
          <Button label={cancelLabel} look="quiet" tone="neutral" onPress={() => onAnswer(null)} />
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  card: {
    width: '100%',
    maxWidth: 340,
    gap: space.l,
    padding: space.l,
    paddingTop: space.xl,
    borderRadius: corner.xl,
    backgroundColor: colours.card,
    ...lift.high,
  },
  wide: { maxWidth: COLUMN_WIDTH },
  words: { alignItems: 'center', gap: space.s },
  buttons: { gap: space.xs },
}));

export default memo(DialogCard);
