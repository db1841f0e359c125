import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import SideView, { type SideViewProps } from './SideView';

const VehiclePicture = ({ width, ...view }: SideViewProps & { width: number }): ReactElement => (
  <Svg aria-hidden width={width} height={(width * 48) / 120} viewBox="0 4 120 48">
    <SideView {...view} />
  </Svg>
);

export default memo(VehiclePicture);
