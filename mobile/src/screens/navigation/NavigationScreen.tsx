import { memo, type ReactElement, useEffect } from 'react';

import type { StackProps } from '../../navigators/routes';
import { useStoreValue } from '../../store/hooks';
import { selectGuidanceView } from '../../store/trip/selectors';
import DriveView from './DriveView';

const NavigationScreen = ({ navigation }: StackProps<'Navigation'>): ReactElement | null => {
  const course = useStoreValue(({ trip }) => trip.course);
  const session = useStoreValue(({ trip }) => trip.session);
  const view = useStoreValue(selectGuidanceView);
  const isOver = !course || !session || !view;

  useEffect(() => {
    if (isOver) navigation.popTo('Tabs', { screen: 'Explore' });
  }, [isOver, navigation]);

  return isOver ? null : <DriveView course={course} session={session} view={view} />;
};

export default memo(NavigationScreen);
