import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '../components/prompts/usePrompts';
import { useServices } from '../services';
import type { LocationPermission } from '../services/location';
import { useStoreDispatch, useStoreValue } from '../store/hooks';
import { permissionChecked, selectPermission } from '../store/slices/location';

interface LocationAccess {
  permission: LocationPermission;
  request(): Promise<LocationPermission>;
  openSettings(): Promise<void>;
  /** Asks if need be, and explains a refusal. True once the position is good enough to guide by. */
  requireForGuidance(): Promise<boolean>;
}

export function useLocationPermission(): LocationAccess {
  const { t } = useTranslation('location');
  const dispatch = useStoreDispatch();
  const { location } = useServices();
  const { confirm } = usePrompts();
  const permission = useStoreValue(selectPermission);

  const request = useCallback(async () => {
    const answer = await location.requestPermission().catch(() => 'denied' as const);
    dispatch(permissionChecked(answer));
    return answer;
  }, [location, dispatch]);

  const openSettings = useCallback(async () => {
    if (location.openSettings) return location.openSettings();
    await confirm({
      title: t('browser.title'),
      message: t('browser.message'),
      icon: 'settings',
      confirmLabel: t('browser.done'),
      cancelLabel: null,
    });
    await request();
  }, [location, confirm, request, t]);

  const requireForGuidance = useCallback(async () => {
    const answer = await request();
    if (answer === 'granted') return true;
    const cause = answer === 'approximate' ? answer : 'denied';
    const wantsSettings = await confirm({
      title: t(`${cause}.title`),
      message: t(`${cause}.message`),
      icon: 'location',
      confirmLabel: t('openSettings'),
    });
    if (wantsSettings) await openSettings();
    return false;
  }, [request, confirm, openSettings, t]);

  return { permission, request, openSettings, requireForGuidance };
}
