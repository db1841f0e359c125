import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { corner, lift, space, type Tone, useTheme } from '../../../theme';

interface Props {
  tone: Tone;
  picture: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
}

/** The card at the top of the screen, which always says what to do next. */
const HeadCard = ({ tone, picture, children, footer }: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const { dark, tones } = useTheme();
  // By night a large block of bright blue would dazzle.
  const backgroundColor = tones[tone][dark && tone !== 'danger' ? 'tint' : 'solid'];
  return (
    <View role="region" aria-label={t('nextTurn')} style={[styles.card, { backgroundColor }]}>
      <View style={styles.main}>
        <View style={styles.picture}>{picture}</View>
        <View style={styles.words}>{children}</View>
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: corner.l, ...lift.high },
  main: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.m },
  picture: { minWidth: 48, alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 6,
    borderBottomLeftRadius: corner.l,
    borderBottomRightRadius: corner.l,
    backgroundColor: 'rgba(0, 0, 0, 0.25)',
  },
});

export default memo(HeadCard);
