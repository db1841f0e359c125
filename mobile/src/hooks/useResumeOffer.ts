import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { usePrompts } from '../components/prompts/usePrompts';
import { useStoreDispatch, useStoreValue } from '../store/hooks';
import { resumeTrip } from '../store/trip/driving';
import { selectInterruptedCourse } from '../store/trip/selectors';
import { tripEnded } from '../store/trip/slice';
import { useLocationPermission } from './useLocation';

/** Offers to carry on with a trip that the app was closed in the middle of. It needs no signal. */
export function useResumeOffer(): void {
  const { t } = useTranslation('navigation');
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const { requireForGuidance } = useLocationPermission();
  const destination = useStoreValue((state) =>
    // Any dialog about unreadable records comes first.
    state.lifecycle.onboarded && state.lifecycle.unreadable.length === 0
      ? selectInterruptedCourse(state)?.destinationLabel
      : undefined,
  );

  const offer = useLatestCallback(async (destination: string) => {
    const question = {
      title: t('resume.title'),
      message: t('resume.message', { destination }),
      icon: 'navigate',
      confirmLabel: t('resume.confirm'),
      cancelLabel: t('endTrip'),
      // With no signal, a stray tap beside the dialog would lose the only copy of the route.
      needsAnswer: true,
    } as const;
    while (await confirm(question)) {
      if (!(await requireForGuidance())) continue;
      dispatch(resumeTrip());
      return navigation.navigate('Navigation');
    }
    dispatch(tripEnded());
  });

  useEffect(() => {
    if (destination !== undefined) void offer(destination);
  }, [destination, offer]);
}
