import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { MapArchive } from '../../services/map';
import type { AppState } from '../types';
import type { Region } from './slice';

export const selectRegion = (state: AppState, regionId: string): Region | undefined =>
  state.regions.find(({ id }) => id === regionId);

const namesOf = (copies: MapArchive[]): string[] => copies.map(({ fileName }) => fileName);

/** The copies in use, newest first. A download's progress does not change the result. */
export const selectRegionCopies = createSelector(
  [(state: AppState) => state.regions],
  (regions): MapArchive[] =>
    [...regions]
      .sort((a, b) => (b.downloadedAt ?? '').localeCompare(a.downloadedAt ?? ''))
      .flatMap(({ fileName, bbox }) => (fileName ? [{ fileName, bbox }] : [])),
  {
    memoize: lruMemoize,
    memoizeOptions: {
      resultEqualityCheck: (a: MapArchive[], b: MapArchive[]) =>
        shallowEqual(namesOf(a), namesOf(b)),
    },
    devModeChecks: { inputStabilityCheck: 'never' },
  },
);

export const selectRegionFiles = (state: AppState): string[] =>
  state.regions
    .flatMap(({ fileName, partial }) => [fileName, partial?.fileName])
    .filter((name) => name !== undefined);

/** One download runs at a time. A file that has all arrived needs no connection to be checked. */
export function selectNextDownload({ regions, lifecycle }: AppState): Region | undefined {
  if (!lifecycle.restored || regions.some(({ status }) => status === 'downloading'))
    return undefined;
  return regions.find(
    ({ status, progress }) => status === 'queued' && (lifecycle.online || progress === 1),
  );
}
