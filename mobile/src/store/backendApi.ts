import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { Services } from '../services';
import { failureOf, type Backend, type BackendFailure } from '../services/backend';

const CACHE_SECONDS = 300;

type BackendCall = (backend: Backend, signal: AbortSignal) => Promise<unknown>;

const callBackend: BaseQueryFn<BackendCall, unknown, BackendFailure> = async (
  call,
  { extra, signal },
) => {
  try {
    return { data: await call((extra as Services).backend, signal) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** Features inject their endpoints, each a `query` that gives a call on the backend interface. */
export const backendApi = createApi({
  reducerPath: 'backend',
  baseQuery: callBackend,
  keepUnusedDataFor: CACHE_SECONDS,
  tagTypes: ['regionRoads'],
  endpoints: () => ({}),
});
