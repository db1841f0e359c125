import { useTranslation } from 'react-i18next';

import { usePrompts } from '../components/prompts/usePrompts';

/** Gives the function that asks before something is deleted, naming it. */
export function useDeleteQuestion(): (name: string, consequence: string) => Promise<boolean> {
  const { t } = useTranslation('common');
  const { confirm } = usePrompts();
  return (name, message) =>
    confirm({
      icon: 'trash-outline',
      tone: 'danger',
      title: t('deleteNamed', { name }),
      message,
      confirmLabel: t('delete'),
    });
}
