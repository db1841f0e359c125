import { MAX_INCLUDED_ROADS } from '@wide-berth/core';
import { t } from 'i18next';

import { destinationChosen, startChosen, type JourneyEnd } from '../slices/journey';
import { selectFix } from '../slices/location';
import { placeEdited, placeSaved } from '../slices/places';
import type { AppThunk } from '../types';
import { placesAt } from './selectors';

/** Sets the destination, with its own way in if it is a place that keeps one. */
export const chooseDestination =
  ({ label, address, lat, lon }: JourneyEnd): AppThunk =>
  (dispatch, getState) => {
    const { places, avoidedRoads, journey } = getState();
    const end = { label, address, lat, lon };
    const room = MAX_INCLUDED_ROADS - journey.included.filter(({ wayIn }) => !wayIn).length;
    const wayIn = (placesAt(places, end).find((place) => place.wayIn?.length)?.wayIn ?? [])
      .filter((road) => !avoidedRoads.some(({ osmWayId }) => osmWayId === road.osmWayId))
      .slice(0, room);
    dispatch(destinationChosen({ end, wayIn }));
  };

/** A start that follows the phone becomes a fixed destination, and follows it again when swapped back. */
export const swapEnds = (): AppThunk => (dispatch, getState) => {
  const { start, destination } = getState().journey;
  const fix = selectFix(getState());
  const here = fix && { ...fix, label: t('search:currentLocation'), address: '' };
  const from = start ?? here;
  if (!from || !destination) return;
  dispatch(startChosen(destination.label === here?.label ? null : destination));
  dispatch(chooseDestination(from));
};

/** Keeps the included roads as the destination's way in, saving it as a place if it is not one. */
export const keepWayIn = (): AppThunk => (dispatch, getState) => {
  const { places, journey } = getState();
  const end = journey.destination;
  if (!end) return;
  const wayIn = journey.included.map(({ wayIn: _, ...road }) => road);
  const kept = placesAt(places, end);
  if (kept.length === 0) dispatch(placeSaved({ ...end, kind: 'saved', wayIn }));
  for (const { id } of kept) dispatch(placeEdited({ id, wayIn }));
  dispatch(destinationChosen({ end, wayIn }));
};
