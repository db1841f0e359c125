import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { PLACE_ICONS } from '../../components/placeIcons';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import StateMessage from '../../components/StateMessage';
import type { SearchPurpose } from '../../navigators/routes';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { placesAt } from '../../store/planning/selectors';
import { recentId, recentsCleared } from '../../store/slices/recents';
import SpotRow from './SpotRow';
import type { SpotChoice } from './useSpotChoice';

interface Props {
  purpose: SearchPurpose;
  choice: SpotChoice;
}

/** What can be picked before anything is typed. */
const Suggestions = ({ purpose, choice }: Props): ReactElement => {
  const { t } = useTranslation('search');
  const dispatch = useStoreDispatch();
  const allPlaces = useStoreValue((state) => state.places);
  const allRecents = useStoreValue((state) => state.recents);
  const places = purpose === 'start' || purpose === 'destination' ? allPlaces : [];
  const recents = allRecents.filter((recent) => placesAt(allPlaces, recent).length === 0);
  const shortcutsFirst = [...places].sort(
    (a, b) => Number(a.kind === 'saved') - Number(b.kind === 'saved'),
  );

  return (
    <>
      {purpose === 'start' && (
        <RowGroup>
          <Row icon="locate" label={t('currentLocation')} onPress={choice.startHere} />
        </RowGroup>
      )}
      {places.length > 0 && (
        <RowGroup title={t('places')}>
          {shortcutsFirst.map((place) => (
            <SpotRow key={place.id} spot={place} icon={PLACE_ICONS[place.kind]} choice={choice} />
          ))}
        </RowGroup>
      )}
      {recents.length > 0 && (
        <>
          <RowGroup title={t('recent')}>
            {recents.map((recent) => (
              <SpotRow
                key={recentId(recent)}
                spot={recent}
                icon="time"
                tone="neutral"
                choice={choice}
              />
            ))}
          </RowGroup>
          <Button
            look="quiet"
            label={t('clearRecent')}
            onPress={() => dispatch(recentsCleared())}
          />
        </>
      )}
      {places.length + recents.length === 0 && (
        <StateMessage
          state="empty"
          icon="search"
          title={t(`idle.${purpose}`)}
          message={t('idle.message')}
        />
      )}
    </>
  );
};

export default memo(Suggestions);
