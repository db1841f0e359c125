import { useTranslation } from 'react-i18next';

import { usePrompts } from '../../components/prompts/usePrompts';

const MAX_NAME_LENGTH = 40;

/** Gives the function that asks what a region is to be called. */
export function useRegionName(): (initial: string, confirmLabel: string) => Promise<string | null> {
  const { t } = useTranslation('regions');
  const { askText } = usePrompts();
  return (initial, confirmLabel) =>
    askText({
      title: t('name.title'),
      field: { label: t('name.field'), initial, maxLength: MAX_NAME_LENGTH },
      confirmLabel,
    });
}
