import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ROAD_PLATES } from '../../../theme';
import DriveText from '../text/DriveText';

/** A road number in the colours of the signs that the driver is looking for. */
const RoadPlate = ({
  number,
  primaryRoute,
}: {
  number: string;
  primaryRoute: boolean;
}): ReactElement => {
  const kind = /^M|\(M\)/.test(number) ? 'motorway' : primaryRoute ? 'primary' : 'local';
  return (
    <DriveText size="large" style={[styles.plate, ROAD_PLATES[kind]]}>
      {number}
    </DriveText>
  );
};

const styles = StyleSheet.create({
  plate: {
    paddingHorizontal: 6,
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: ROAD_PLATES.local.backgroundColor,
    overflow: 'hidden',
  },
});

export default memo(RoadPlate);
