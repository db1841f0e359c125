import type { Place } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Page from '../../components/Page';
import { PLACE_ICONS } from '../../components/placeIcons';
import RoundButton from '../../components/RoundButton';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import StateMessage from '../../components/StateMessage';
import { usePlanTo } from '../../hooks/usePlanTo';
import type { TabProps } from '../../navigators/routes';
import { useStoreValue } from '../../store/hooks';
import { usePlaceMenu } from './usePlaceMenu';

const SHORTCUTS = ['home', 'work'] as const;

const PlacesTab = ({ navigation }: TabProps<'Places'>): ReactElement => {
  const { t } = useTranslation(['places', 'common']);
  const places = useStoreValue((state) => state.places);
  const planTo = usePlanTo();
  const openMenu = usePlaceMenu(planTo);
  const saved = places.filter(({ kind }) => kind === 'saved');
  const find = (purpose: Place['kind']): void => navigation.navigate('Search', { purpose });

  const rowOf = (place: Place): ReactElement => {
    const { id, kind, label, address, wayIn = [] } = place;
    return (
      <Row
        key={id}
        icon={PLACE_ICONS[kind]}
        label={label}
        hint={wayIn.length > 0 ? `${address}\n${t('wayIn', { count: wayIn.length })}` : address}
        onPress={() => planTo(place)}
        trailing={
          <RoundButton
            icon="ellipsis-horizontal"
            ink="muted"
            label={t('common:optionsFor', { name: label })}
            onPress={() => openMenu(place)}
          />
        }
      />
    );
  };

  return (
    <Page inTab title={t('title')}>
      <RowGroup>
        {SHORTCUTS.map((kind) => {
          const place = places.find((each) => each.kind === kind);
          return place ? (
            rowOf(place)
          ) : (
            <Row
              key={kind}
              icon={PLACE_ICONS[kind]}
              tone="neutral"
              label={t('set', { name: t(kind) })}
              hint={t('unset')}
              onPress={() => find(kind)}
            />
          );
        })}
      </RowGroup>
      <RowGroup title={t('saved')}>
        {saved.length > 0 ? (
          saved.map(rowOf)
        ) : (
          <StateMessage
            state="empty"
            icon="bookmark-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </RowGroup>
      <Button look="outline" icon="add" label={t('add')} onPress={() => find('saved')} />
    </Page>
  );
};

export default memo(PlacesTab);
