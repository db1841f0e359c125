import { useNavigation } from '@react-navigation/native';
import type { Place } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Pill from '../../components/Pill';
import { PLACE_ICONS } from '../../components/placeIcons';
import { usePrompts } from '../../components/prompts/usePrompts';
import { usePlanTo } from '../../hooks/usePlanTo';
import { useStoreValue } from '../../store/hooks';
import { space } from '../../theme';

const PlaceShortcuts = (): ReactElement => {
  const { t } = useTranslation(['explore', 'search']);
  const navigation = useNavigation();
  const { showMenu } = usePrompts();
  const planTo = usePlanTo();
  const places = useStoreValue((state) => state.places);

  const add = (purpose: Place['kind']): void => navigation.navigate('Search', { purpose });

  const goTo = (kind: 'home' | 'work'): void => {
    const place = places.find((candidate) => candidate.kind === kind);
    if (place) planTo(place);
    else add(kind);
  };

  const listSaved = (): Promise<void> =>
    showMenu({
      title: t('savedPlaces'),
      items: [
        ...places
          .filter(({ kind }) => kind === 'saved')
          .map((place) => ({
            label: place.label,
            icon: PLACE_ICONS.saved,
            onPress: () => planTo(place),
          })),
        { label: t('addPlace'), icon: 'add', onPress: () => add('saved') },
      ],
    });

  return (
    <View style={styles.shortcuts}>
      {(['home', 'work'] as const).map((kind) => (
        <Pill
          key={kind}
          floating
          icon={PLACE_ICONS[kind]}
          label={t(`search:shortcut.${kind}`)}
          onPress={() => goTo(kind)}
        />
      ))}
      <Pill floating icon={PLACE_ICONS.saved} label={t('saved')} onPress={listSaved} />
    </View>
  );
};

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s, pointerEvents: 'box-none' },
});

export default memo(PlaceShortcuts);
