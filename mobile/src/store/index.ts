import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { backendApi } from './backendApi';
import { LISTENERS } from './listeners';
import { rootReducer } from './reducers';
import type { AppDispatch, AppState } from './types';

export type AppStore = Store<AppState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<AppState, AppDispatch, Services>({ extra: services });
  for (const listen of LISTENERS) listen(listeners.startListening);
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (defaults) =>
      // The two development checks would walk every route point and road on every fix.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(backendApi.middleware),
  });
}
