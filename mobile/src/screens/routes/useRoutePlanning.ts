import { useEffect } from 'react';

import { useServices } from '../../services';
import type { BackendFailure } from '../../services/backend';
import { useAppStore, useStoreValue } from '../../store/hooks';
import { planRoutes, reopenTrip, type PlanMode } from '../../store/planning/planRoutes';
import { selectChoicesKey, selectCurrentOffer } from '../../store/planning/selectors';
import { selectOnline } from '../../store/slices/lifecycle';
import { selectFix, selectPermission } from '../../store/slices/location';
import { offerWithdrawn } from '../../store/slices/routeOffer';

/** Why there are no routes to show. */
export type Hindrance = 'planning' | 'locating' | 'noStart' | BackendFailure;

export interface RoutePlanning {
  hindrance: Hindrance;
  retry(): void;
}

/** Plans on opening, and again whenever a choice that shapes the routes changes. */
export function useRoutePlanning(mode: PlanMode): RoutePlanning {
  const store = useAppStore();
  const { network } = useServices();
  const online = useStoreValue(selectOnline);
  const choicesKey = useStoreValue(selectChoicesKey);
  const failure = useStoreValue((state) => state.routeOffer.failure);
  const permission = useStoreValue(selectPermission);
  const hasStart = useStoreValue((state) => !!(state.journey.start ?? selectFix(state)));

  // Routes from an earlier visit may start from an old position, but beat none when offline.
  useEffect(() => {
    if (mode === 'enroute') store.dispatch(reopenTrip());
    else if (selectOnline(store.getState())) store.dispatch(offerWithdrawn());
  }, [mode, store]);

  useEffect(() => {
    const state = store.getState();
    if (!online || selectChoicesKey(state) !== choicesKey || selectCurrentOffer(state)) return;
    const request = new AbortController();
    void store.dispatch(planRoutes(mode, request.signal));
    return () => request.abort();
  }, [choicesKey, hasStart, mode, online, store]);

  const retry = (): void => (online ? void store.dispatch(planRoutes(mode)) : network.recheck());
  if (!online) return { hindrance: 'offline', retry };
  if (hasStart) return { hindrance: failure ?? 'planning', retry };
  const refused = permission === 'denied' || permission === 'undetermined';
  return { hindrance: refused ? 'noStart' : 'locating', retry };
}
