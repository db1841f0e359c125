import type { SearchResult } from '@wide-berth/core';

import type { SearchQuery } from '../services/backend';
import { backendApi } from './backendApi';

export const { usePlacesQuery } = backendApi.injectEndpoints({
  endpoints: (build) => ({
    places: build.query<SearchResult[], SearchQuery>({
      query: (query) => (backend, signal) => backend.search(query, signal),
    }),
  }),
});
