import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../components/prompts/usePrompts';
import { useDeleteQuestion } from '../../hooks/useDeleteQuestion';
import { showToast } from '../../services/toasts';
import { useStoreDispatch } from '../../store/hooks';
import { verifyCopy } from '../../store/regions/archives';
import {
  isUnderWay,
  regionChanged,
  regionDeleted,
  regionRequeued,
  type Region,
} from '../../store/regions/slice';
import { useRegionName } from './useRegionName';

/** Gives the function that opens a region's menu. */
export function useRegionMenu(region: Region): () => void {
  const { t } = useTranslation(['regions', 'common']);
  const navigation = useNavigation();
  const dispatch = useStoreDispatch();
  const { showMenu } = usePrompts();
  const askName = useRegionName();
  const askToDelete = useDeleteQuestion();
  const { id, name, bbox, fileName } = region;

  const rename = async (): Promise<void> => {
    const chosen = await askName(name, t('common:save'));
    if (chosen !== null) dispatch(regionChanged({ id, name: chosen }));
  };

  const check = async (copy: string): Promise<void> => {
    showToast('info', t('checking', { name }));
    if (await dispatch(verifyCopy(copy))) showToast('success', t('sound', { name }));
    else showToast('error', name, t('faults.damaged'));
  };

  const remove = async (): Promise<void> => {
    if (await askToDelete(name, t('remove.message'))) dispatch(regionDeleted(id));
  };

  return () =>
    showMenu({
      title: name,
      items: [
        {
          label: t('actions.show'),
          icon: 'map-outline',
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Explore', params: { around: [...bbox] } }),
        },
        !isUnderWay(region) && {
          label: t('actions.update'),
          icon: 'refresh',
          onPress: () => dispatch(regionRequeued(id)),
        },
        { label: t('actions.rename'), icon: 'create-outline', onPress: rename },
        fileName !== undefined && {
          label: t('actions.check'),
          icon: 'shield-checkmark-outline',
          onPress: () => check(fileName),
        },
        { label: t('common:delete'), icon: 'trash-outline', destructive: true, onPress: remove },
      ],
    });
}
