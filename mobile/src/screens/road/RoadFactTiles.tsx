import {
  bindingSigns,
  formatMetres,
  isMeasured,
  limitFigures,
  limitsOf,
  type Dimension,
  type MeasuredLimit,
  type RoadFacts,
  type Run,
  type TripWindow,
  type Vehicle,
} from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import FactTile from '../../components/FactTile';

interface Props {
  road: RoadFacts;
  vehicle: Vehicle;
  run?: Run;
  when?: TripWindow;
}

/** The mapped width and the strictest of each limit, with "unknown" where the map is silent. */
const RoadFactTiles = ({ road, vehicle, run, when }: Props): ReactElement => {
  const { t } = useTranslation('roads');
  const { breached } = bindingSigns(road, vehicle, run, when);
  const { widthM, estWidthM } = road;

  const strictest = (dimension: Dimension): MeasuredLimit | undefined =>
    limitsOf(road)
      .filter(isMeasured)
      .sort((a, b) => a.value - b.value)
      .find((limit) => limit.dimension === dimension);

  const tile = (fact: Dimension | 'road', size?: MeasuredLimit, note?: string): ReactElement => {
    const figures = size && limitFigures(size);
    const over = breached.some(({ dimension }) => dimension === fact);
    return (
      <FactTile
        label={t(`detail.facts.${fact}`)}
        value={figures?.asSigned ?? t('detail.unknown')}
        note={figures?.converted ?? note}
        ink={over ? 'danger' : figures ? 'plain' : 'muted'}
      />
    );
  };

  return (
    <View style={styles.tiles}>
      <View style={[styles.tiles, styles.pair]}>
        {tile(
          'road',
          widthM === null ? undefined : { dimension: 'width', value: widthM, signed: '' },
          estWidthM ? t('detail.estimate', { width: formatMetres(estWidthM, 'down') }) : undefined,
        )}
        {tile('width', strictest('width'))}
      </View>
      <View style={[styles.tiles, styles.pair]}>
        {tile('height', strictest('height'))}
        {tile('weight', strictest('weight'))}
      </View>
      {strictest('length') && tile('length', strictest('length'))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pair: { flexGrow: 1, alignContent: 'stretch', maxWidth: '100%' },
});

export default memo(RoadFactTiles);
