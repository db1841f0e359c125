import { formatDistance, type Mileage, type RoadStatus, type Units } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { corner, useTheme } from '../../theme';

const ORDER: RoadStatus[] = ['clear', 'unknown', 'narrow', 'restricted'];
const HEIGHT = 8;
const HATCH_STEP = 6;
const HATCH_WIDTH = 1200;
const HATCHING = Array.from(
  { length: HATCH_WIDTH / HATCH_STEP },
  (_, index) => `M${index * HATCH_STEP - HEIGHT} ${HEIGHT + 1}l${HEIGHT + 2} ${-HEIGHT - 2}`,
).join('');

/** A route's length by status. The shortest part still gets a sliver, so nothing is hidden. */
const MileageBar = ({ mileage, units }: { mileage: Mileage; units: Units }): ReactElement => {
  const { t } = useTranslation('roads');
  const { colours, statuses } = useTheme();
  const parts = ORDER.filter((status) => mileage[status] > 0);
  const label = parts
    .map((status) => `${t(`status.${status}`)} ${formatDistance(mileage[status], units)}`)
    .join(', ');
  return (
    <View role="img" aria-label={label} style={styles.bar}>
      {parts.map((status) => (
        <View
          key={status}
          style={[styles.part, { flexGrow: mileage[status], backgroundColor: statuses[status] }]}
        >
          {status === 'unknown' && (
            <Svg width={HATCH_WIDTH} height={HEIGHT} style={styles.hatching}>
              <Path d={HATCHING} stroke={colours.card} strokeWidth={1.5} />
            </Svg>
          )}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  part: { flexBasis: HEIGHT, height: HEIGHT, borderRadius: corner.full, overflow: 'hidden' },
  hatching: { position: 'absolute' },
});

export default memo(MileageBar);
