import { skipToken } from '@reduxjs/toolkit/query/react';
import { boxHolds, toLonLat, UK_BBOX, type LatLon, type SearchResult } from '@wide-berth/core';

import { useSettledValue } from '../../hooks/useSettledValue';
import { useServices } from '../../services';
import type { BackendFailure } from '../../services/backend';
import { useStoreValue } from '../../store/hooks';
import { usePlacesQuery } from '../../store/placeSearch';
import { selectOnline } from '../../store/slices/lifecycle';

const MIN_LENGTH = 2;
const TYPING_PAUSE_MS = 200;

export type SearchOutcome = { busy: boolean; retry(): void } & (
  | { state: 'idle' | 'waiting' }
  | { state: 'found'; results: SearchResult[] }
  | { state: 'failed'; failure: BackendFailure }
);

/** To a tenth of a degree, about 10 km: enough to rank namesakes, too little to find a home. */
const coarse = ({ lat, lon }: LatLon): LatLon => ({
  lat: Number(lat.toFixed(1)),
  lon: Number(lon.toFixed(1)),
});

/** Results as the driver types. Replies are cached by their query, so a late one is never shown. */
export function useSearchResults(typed: string, from: LatLon | null): SearchOutcome {
  const { network } = useServices();
  const online = useStoreValue(selectOnline);
  const latest = typed.trim();
  const text = useSettledValue(latest, TYPING_PAUSE_MS);
  const asks = online && text.length >= MIN_LENGTH;
  const near = from && boxHolds(UK_BBOX, toLonLat(from)) ? coarse(from) : undefined;
  const { data, error, isFetching, refetch } = usePlacesQuery(asks ? { text, near } : skipToken);

  const retry = (): void => (asks ? void refetch() : network.recheck());
  if (!online) return { state: 'failed', failure: 'offline', busy: false, retry };
  if (latest.length < MIN_LENGTH) return { state: 'idle', busy: false, retry };
  const busy = isFetching || text !== latest;
  if (error && !busy) {
    return { state: 'failed', failure: typeof error === 'string' ? error : 'failed', busy, retry };
  }
  if (!data || (busy && (data.length === 0 || error))) return { state: 'waiting', busy, retry };
  return { state: 'found', results: data, busy, retry };
}
