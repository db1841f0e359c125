import {
  distanceM,
  formatDistance,
  toLonLat,
  type LatLon,
  type PlaceKind,
  type SearchResult,
} from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../components/Icon';
import RowGroup from '../../components/RowGroup';
import { useStoreValue } from '../../store/hooks';
import { selectUnits } from '../../store/slices/settings';
import { dotted } from '../../wording/roadNames';
import SpotRow from './SpotRow';
import type { SpotChoice } from './useSpotChoice';

const KIND_ICONS: Record<PlaceKind, IconName> = {
  settlement: 'business',
  street: 'trail-sign',
  road: 'trail-sign',
  address: 'home',
  postcode: 'mail',
  coordinates: 'locate',
  campsite: 'bonfire',
  fuel: 'speedometer',
  parking: 'car',
  place: 'location',
};

interface Props {
  results: SearchResult[];
  /** Straight-line distances are given from here. */
  from: LatLon | null;
  choice: SpotChoice;
}

const SearchResults = ({ results, from, choice }: Props): ReactElement => {
  const { t } = useTranslation('search');
  const units = useStoreValue(selectUnits);
  return (
    <RowGroup>
      {results.map((result, index) => (
        <SpotRow
          key={`${index} ${result.label}`}
          spot={result}
          icon={KIND_ICONS[result.kind] ?? KIND_ICONS.place}
          hint={dotted(
            result.approximate && t('approximate'),
            from && formatDistance(distanceM(toLonLat(from), toLonLat(result)), units),
            result.address,
          )}
          choice={choice}
        />
      ))}
    </RowGroup>
  );
};

export default memo(SearchResults);
