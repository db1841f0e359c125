import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore } from '../store/hooks';
import { selectIsGuiding } from '../store/trip/selectors';

/** Reopens Navigation if the navigator remounts during a trip, as it does after a render error. */
export function useReturnToTrip(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  useEffect(() => {
    if (selectIsGuiding(store.getState())) navigation.navigate('Navigation');
  }, [store, navigation]);
}
