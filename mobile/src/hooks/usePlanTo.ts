import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useStoreDispatch } from '../store/hooks';
import { chooseDestination } from '../store/planning/journeyEnds';
import type { JourneyEnd } from '../store/slices/journey';

/** Gives the function that makes a place the destination and opens Route Options. */
export function usePlanTo(): (place: JourneyEnd) => void {
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  return useCallback(
    (place) => {
      dispatch(chooseDestination(place));
      navigation.navigate('RouteOptions');
    },
    [dispatch, navigation],
  );
}
