import type { Bbox, RegionEstimate } from '@wide-berth/core';

import { backendApi } from '../backendApi';

export const { regionEstimate } = backendApi.injectEndpoints({
  endpoints: (build) => ({
    regionEstimate: build.query<RegionEstimate, Bbox>({
      query: (bbox) => (backend, signal) => backend.regions.estimate(bbox, signal),
    }),
  }),
}).endpoints;
