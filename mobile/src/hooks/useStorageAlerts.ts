import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../components/prompts/usePrompts';
import { useStoreDispatch, useStoreValue } from '../store/hooks';
import { saveRetried, unreadableAcknowledged } from '../store/slices/lifecycle';

const CAUSES = ['damaged', 'newer'] as const;

/** Tells the driver of records that would not open, and of writes that failed. */
export function useStorageAlerts(): void {
  const { t } = useTranslation('common');
  const { confirm } = usePrompts();
  const dispatch = useStoreDispatch();
  const unreadable = useStoreValue((state) => state.lifecycle.unreadable);
  const saveFailed = useStoreValue((state) => state.lifecycle.saveFailed);

  useEffect(() => {
    if (unreadable.length === 0) return;
    const lines = CAUSES.flatMap((cause) => {
      const kinds = unreadable
        .filter((record) => record.cause === cause)
        .map(({ label }) => t(`storage.kinds.${label}`));
      return kinds.length > 0
        ? [t(`storage.unreadable.${cause}`, { kinds: [...new Set(kinds)].join(', ') })]
        : [];
    });
    void confirm({
      icon: 'document-lock-outline',
      tone: 'caution',
      title: t('storage.unreadable.title'),
      message: [...lines, t('storage.unreadable.kept')].join('\n\n'),
      confirmLabel: t('ok'),
      cancelLabel: null,
    }).then(() => dispatch(unreadableAcknowledged()));
  }, [unreadable, confirm, dispatch, t]);

  useEffect(() => {
    if (!saveFailed) return;
    void confirm({
      icon: 'save-outline',
      tone: 'danger',
      title: t('storage.writeFailed.title'),
      message: t('storage.writeFailed.message'),
      confirmLabel: t('retry'),
      cancelLabel: t('storage.writeFailed.later'),
    }).then((retry) => retry && dispatch(saveRetried()));
  }, [saveFailed, confirm, dispatch, t]);
}
