import { boundsOf, formatDistance, offsetsAlong, type PickedRoad } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Page from '../../components/Page';
import { usePrompts } from '../../components/prompts/usePrompts';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import StateMessage from '../../components/StateMessage';
import type { StackProps } from '../../navigators/routes';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { roadAllowedAgain } from '../../store/slices/avoidedRoads';
import { selectUnits } from '../../store/slices/settings';

const AvoidedRoadsScreen = ({ navigation }: StackProps<'AvoidedRoads'>): ReactElement => {
  const { t } = useTranslation('settings', { keyPrefix: 'avoided' });
  const dispatch = useStoreDispatch();
  const { confirm } = usePrompts();
  const roads = useStoreValue((state) => state.avoidedRoads);
  const units = useStoreValue(selectUnits);

  const allow = async ({ osmWayId, label }: PickedRoad): Promise<void> => {
    const agreed = await confirm({
      title: t('confirm.title', { name: label }),
      message: t('confirm.message'),
      confirmLabel: t('confirm.action'),
    });
    if (agreed) dispatch(roadAllowedAgain(osmWayId));
  };

  const showOnMap = ({ geometry }: PickedRoad): void =>
    navigation.popTo('Tabs', { screen: 'Explore', params: { around: boundsOf(geometry) } });

  return (
    <Page title={t('title')} onBack={navigation.goBack}>
      {roads.length === 0 ? (
        <StateMessage
          state="empty"
          icon="ban"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <RowGroup footnote={t('note')}>
          {roads.map((road) => (
            <Row
              key={road.osmWayId}
              icon="ban"
              tone="neutral"
              label={road.label}
              hint={t('stretch', {
                distance: formatDistance(offsetsAlong(road.geometry).pop() ?? 0, units),
              })}
              onPress={() => showOnMap(road)}
              trailing={
                <RoundButton
                  icon="close"
                  ink="muted"
                  label={t('allow', { name: road.label })}
                  onPress={() => allow(road)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </Page>
  );
};

export default memo(AvoidedRoadsScreen);
