import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { corner, lift, space, themedStyles } from '../../theme';
import Button from '../Button';
import Copy from '../Copy';
import Icon from '../Icon';
import type { Menu } from './usePrompts';

interface Props {
  menu: Menu;
  onClose: () => void;
}

const MenuCard = ({ menu, onClose }: Props): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('common');
  return (
    <View style={styles.card}>
      <Copy role="heading" variant="label" ink="muted" centred style={styles.title}>
        {menu.title}
      </Copy>
      {menu.items
        .filter((item) => item !== false)
        .map(({ label, icon, destructive, onPress }, index) => (
          <Pressable
            key={index}
            role="button"
            style={({ pressed }) => [styles.divided, styles.item, pressed && styles.pressed]}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <Icon name={icon} ink={destructive ? 'danger' : 'brand'} />
            <Copy variant="strong" ink={destructive ? 'danger' : 'plain'} style={styles.label}>
              {label}
            </Copy>
          </Pressable>
        ))}
      <View style={styles.divided}>
        <Button label={t('cancel')} look="quiet" tone="neutral" onPress={onClose} />
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  card: {
    width: '100%',
    maxWidth: 420,
    borderRadius: corner.l,
    backgroundColor: colours.card,
    overflow: 'hidden',
    ...lift.high,
  },
  title: { padding: space.m },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colours.line },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.m, padding: space.l },
  pressed: { backgroundColor: colours.well },
  label: { flex: 1, minWidth: 0 },
}));

export default memo(MenuCard);
