import { useNavigation } from '@react-navigation/native';
import type { Place } from '@wide-berth/core';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../components/prompts/usePrompts';
import { useDeleteQuestion } from '../../hooks/useDeleteQuestion';
import { MAX_PLACE_NAME_LENGTH } from '../../hooks/useSavePlace';
import { useStoreDispatch } from '../../store/hooks';
import { placeDeleted, placeEdited } from '../../store/slices/places';

/** Gives the function that opens a place's menu. */
export function usePlaceMenu(planTo: (place: Place) => void): (place: Place) => void {
  const { t } = useTranslation(['places', 'common']);
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { askText, showMenu } = usePrompts();
  const askToDelete = useDeleteQuestion();

  const rename = async ({ id, label: initial }: Place): Promise<void> => {
    const label = await askText({
      title: t('rename.title'),
      field: { label: t('rename.field'), initial, maxLength: MAX_PLACE_NAME_LENGTH },
      confirmLabel: t('common:save'),
    });
    if (label !== null) dispatch(placeEdited({ id, label }));
  };

  const remove = async ({ id, label }: Place): Promise<void> => {
    if (await askToDelete(label, t('remove.message'))) dispatch(placeDeleted(id));
  };

  return (place) =>
    showMenu({
      title: place.label,
      items: [
        { label: t('menu.route'), icon: 'navigate-outline', onPress: () => planTo(place) },
        { label: t('menu.rename'), icon: 'create-outline', onPress: () => rename(place) },
        place.kind !== 'saved' && {
          label: t('menu.move'),
          icon: 'search-outline',
          onPress: () => navigation.navigate('Search', { purpose: place.kind }),
        },
        !!place.wayIn?.length && {
          label: t('menu.forgetWayIn'),
          icon: 'trail-sign-outline',
          onPress: () => dispatch(placeEdited({ id: place.id, wayIn: undefined })),
        },
        {
          label: t('common:delete'),
          icon: 'trash-outline',
          destructive: true,
          onPress: () => remove(place),
        },
      ],
    });
}
