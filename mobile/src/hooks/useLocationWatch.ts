import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../services';
import { useStoreDispatch, useStoreValue } from '../store/hooks';
import { fixReceived, permissionChecked, selectPermission } from '../store/slices/location';
import { selectIsGuiding } from '../store/trip/selectors';

/** Keeps the store's permission and position current. A trip brings its own, faster, fixes. */
export function useLocationWatch(): void {
  const dispatch = useStoreDispatch();
  const { location } = useServices();
  const permission = useStoreValue(selectPermission);
  const isGuiding = useStoreValue(selectIsGuiding);

  useEffect(() => {
    const check = async (): Promise<void> => {
      dispatch(permissionChecked(await location.getPermission().catch(() => 'denied' as const)));
    };
    void check();
    // The driver may have been to the system's settings.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => subscription.remove();
  }, [location, dispatch]);

  useEffect(() => {
    if (isGuiding || (permission !== 'granted' && permission !== 'approximate')) return;
    // Refused when the phone's location is switched off, which leaves the map with no position.
    const watching = location.watch((fix) => dispatch(fixReceived(fix))).catch(() => undefined);
    return () => void watching.then((stop) => stop?.());
  }, [location, permission, isGuiding, dispatch]);
}
