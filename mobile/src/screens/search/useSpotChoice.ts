import { boundsOf, toLonLat } from '@wide-berth/core';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { IconName } from '../../components/Icon';
import { usePrompts } from '../../components/prompts/usePrompts';
import { useSavePlace } from '../../hooks/useSavePlace';
import type { SearchPurpose, StackProps } from '../../navigators/routes';
import { useStoreDispatch } from '../../store/hooks';
import { chooseDestination } from '../../store/planning/journeyEnds';
import { startChosen, type JourneyEnd } from '../../store/slices/journey';
import { destinationUsed } from '../../store/slices/recents';

const USES: [SearchPurpose, IconName][] = [
  ['destination', 'flag-outline'],
  ['start', 'radio-button-on'],
  ['saved', 'bookmark-outline'],
  ['home', 'home-outline'],
  ['work', 'briefcase-outline'],
];

export interface SpotChoice {
  /** Does what Search was opened for. */
  choose(spot: JourneyEnd): void;
  offerUses(spot: JourneyEnd): void;
  startHere(): void;
}

export function useSpotChoice({ navigation, route }: StackProps<'Search'>): SpotChoice {
  const { t } = useTranslation('search');
  const dispatch = useStoreDispatch();
  const { showMenu } = usePrompts();
  const savePlace = useSavePlace();

  const apply = (spot: JourneyEnd, purpose: SearchPurpose): void => {
    Keyboard.dismiss();
    if (purpose === 'destination') {
      dispatch(chooseDestination(spot));
      dispatch(destinationUsed(spot));
      // Returns to Route Options if Search was opened from there, and otherwise takes Search's place.
      return navigation.popTo('RouteOptions');
    }
    if (purpose === 'start') dispatch(startChosen(spot));
    else savePlace(spot, purpose);
    navigation.goBack();
  };

  const explore = (spot: JourneyEnd): void =>
    navigation.popTo('Tabs', { screen: 'Explore', params: { around: boundsOf([toLonLat(spot)]) } });

  return {
    choose: (spot) => apply(spot, route.params.purpose),
    offerUses: (spot) =>
      showMenu({
        title: spot.label,
        items: [
          ...USES.map(([use, icon]) => ({
            label: t(`use.${use}`),
            icon,
            onPress: () => apply(spot, use),
          })),
          { label: t('use.show'), icon: 'map-outline', onPress: () => explore(spot) },
        ],
      }),
    startHere() {
      dispatch(startChosen(null));
      navigation.goBack();
    },
  };
}
