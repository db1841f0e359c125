import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from '.';
import type { AppDispatch, AppState } from './types';

export const useStoreDispatch = useDispatch.withTypes<AppDispatch>();
export const useStoreValue = useSelector.withTypes<AppState>();
export const useAppStore = useStore.withTypes<AppStore>();
