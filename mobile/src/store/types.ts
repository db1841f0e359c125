import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services';
import type { AppState } from './reducers';

export type { AppState };

export type AppDispatch = ThunkDispatch<AppState, Services, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<Result, AppState, Services, UnknownAction>;

export type StartListening = TypedStartListening<AppState, AppDispatch, Services>;
