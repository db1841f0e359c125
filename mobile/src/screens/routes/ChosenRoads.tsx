import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { showToast } from '../../services/toasts';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { keepWayIn } from '../../store/planning/journeyEnds';
import { selectCurrentOffer } from '../../store/planning/selectors';
import { roadReleased, type IncludedRoad } from '../../store/slices/journey';

/** The included and excluded roads. `onPick` is absent on the road, where the map is not browsed. */
const ChosenRoads = ({ onPick }: { onPick?: () => void }): ReactElement => {
  const { t } = useTranslation('routes');
  const dispatch = useStoreDispatch();
  const included = useStoreValue((state) => state.journey.included);
  const excluded = useStoreValue((state) => state.journey.excluded);
  const name = useStoreValue((state) => state.journey.destination?.label ?? '');
  const notices = useStoreValue(selectCurrentOffer)?.notices ?? [];

  const hintFor = ({ osmWayId, wayIn }: IncludedRoad): string | undefined =>
    notices.some((notice) => notice.code === 'include_dropped' && notice.osmWayId === osmWayId)
      ? t('chosen.leftOut')
      : wayIn && t('chosen.wayIn', { name });

  const rowFor = (road: IncludedRoad): ReactElement => (
    <Row
      key={road.osmWayId}
      label={road.label}
      hint={hintFor(road)}
      trailing={
        <RoundButton
          icon="close"
          ink="muted"
          label={t('chosen.remove', { name: road.label })}
          onPress={() => dispatch(roadReleased(road.osmWayId))}
        />
      }
    />
  );

  const keep = (): void => {
    dispatch(keepWayIn());
    showToast('success', t('chosen.wayInKept'), name);
  };

  return (
    <>
      {(included.length > 0 || onPick) && (
        <RowGroup title={t('chosen.included')}>
          {included.map(rowFor)}
          {onPick && included.some(({ wayIn }) => !wayIn) && (
            <Row
              icon="bookmark"
              label={t('chosen.keepWayIn')}
              hint={t('chosen.keepWayInHint', { name })}
              onPress={keep}
            />
          )}
          {onPick && (
            <Row icon="add" label={t('chosen.pick')} hint={t('chosen.pickHint')} onPress={onPick} />
          )}
        </RowGroup>
      )}
      {excluded.length > 0 && (
        <RowGroup title={t('chosen.excluded')}>{excluded.map(rowFor)}</RowGroup>
      )}
    </>
  );
};

export default memo(ChosenRoads);
