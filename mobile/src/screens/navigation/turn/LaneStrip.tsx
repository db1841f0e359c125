import type { Lane, TurnDirection } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import Arrow, { FAINT } from './Arrow';
import { laneArrow } from './arrowPaths';

const LANE_SIZE = 34;

const sideOf = (turn: TurnDirection): string => turn.replace(/^(slight|sharp)_/, '');

/** The painted arrows of a lane, the one that the route follows first. */
function arrowsOf({ turns }: Lane, turn: TurnDirection): TurnDirection[] {
  const fit = (arrow: TurnDirection): number =>
    sideOf(arrow) === sideOf(turn) ? 0 : arrow === 'straight' ? 1 : 2;
  return turns.length > 0 ? [...turns].sort((a, b) => fit(a) - fit(b)) : ['straight'];
}

const LaneStrip = ({ lanes, turn }: { lanes: Lane[]; turn: TurnDirection }): ReactElement => {
  const { t } = useTranslation('navigation');
  const usable = lanes.flatMap(({ use }, index) => (use ? index + 1 : []));
  return (
    <View
      accessible
      role="img"
      aria-label={t('lanes', { lanes: usable.join(', '), total: lanes.length })}
      style={styles.lanes}
    >
      {lanes.map((lane, index) => (
        <Svg key={index} width={LANE_SIZE} height={LANE_SIZE} viewBox="0 0 48 48">
          {arrowsOf(lane, turn).map((arrow, rank) => (
            <G key={rank} opacity={lane.use && rank === 0 ? 1 : FAINT}>
              <Arrow {...laneArrow(arrow)} />
            </G>
          ))}
        </Svg>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lanes: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 2 },
});

export default memo(LaneStrip);
