import { formatMetres, type Vehicle } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Rect } from 'react-native-svg';

import Card from '../../components/Card';
import Copy from '../../components/Copy';
import { useTheme } from '../../theme';

const HEIGHT = 112;
// Everything is drawn in centimetres, with the road's surface at y = 0.
const HEDGE = { width: 70, height: 130 };
const BELOW_ROAD = 50;

interface Props {
  roadWidthM: number;
  vehicle: Vehicle;
  /** No second vehicle is drawn. */
  alone: boolean;
}

interface FrontProps {
  x: number;
  width: number;
  height: number;
  colour: string;
  glass: string;
}

const Front = ({ x, width, height, colour, glass }: FrontProps): ReactElement => {
  const glassTop = Math.min(height - 12, Math.max(200, height * 0.7));
  const lampY = -Math.min(75, height * 0.42);
  return (
    <G transform={`translate(${x} 0)`}>
      <Rect x={10} y={-45} width={30} height={45} rx={8} fill={colour} />
      <Rect x={width - 40} y={-45} width={30} height={45} rx={8} fill={colour} />
      <Rect y={-height} width={width} height={height - 24} rx={22} fill={colour} />
      <Rect x={20} y={-glassTop} width={width - 40} height={glassTop * 0.38} rx={12} fill={glass} />
      <Rect x={20} y={lampY} width={36} height={16} rx={8} fill={glass} />
      <Rect x={width - 56} y={lampY} width={36} height={16} rx={8} fill={glass} />
    </G>
  );
};

/** This vehicle on the road, beside an oncoming one of the same size. Any overlap is red. */
const PassingDrawing = ({ roadWidthM, vehicle, alone }: Props): ReactElement => {
  const { t } = useTranslation('roads');
  const { colours, tones, statuses } = useTheme();
  const road = roadWidthM * 100;
  const size = { width: vehicle.widthM * 100, height: vehicle.heightM * 100, glass: colours.card };
  const spare = road - size.width * (alone ? 1 : 2);
  const kerbGap = alone ? spare / 2 : Math.max(0, spare / 4);
  const clashes = alone
    ? [kerbGap, road].map((x) => ({ x, width: -kerbGap }))
    : [{ x: road - size.width, width: -spare }];
  const top = Math.max(size.height, HEDGE.height);
  const margin = Math.max(HEDGE.width, -kerbGap);

  return (
    <Card>
      <Svg
        aria-hidden
        width="100%"
        height={HEIGHT}
        viewBox={`${-margin} ${-top} ${road + 2 * margin} ${top + BELOW_ROAD}`}
      >
        {[-HEDGE.width, road].map((x) => (
          <Rect
            key={x}
            x={x}
            y={14 - HEDGE.height}
            {...HEDGE}
            rx={26}
            fill={statuses.clear}
            opacity={0.4}
          />
        ))}
        <Rect width={road} height={14} fill={tones.neutral.solid} />
        <Path d={`M2 26v22M2 37H${road - 2}m0-11v22`} stroke={colours.muted} strokeWidth={4} />
        {!alone && <Front {...size} x={road - kerbGap - size.width} colour={colours.outline} />}
        <Front {...size} x={kerbGap} colour={tones.brand.solid} />
        {spare < 0 &&
          clashes.map((clash) => (
            <Rect
              key={clash.x}
              {...clash}
              y={-size.height}
              height={size.height}
              fill={statuses.restricted}
              opacity={0.6}
            />
          ))}
      </Svg>
      <Copy variant="caption" ink="muted" centred>
        {t(`detail.drawing.${alone ? 'alone' : 'passing'}`, {
          vehicle: formatMetres(vehicle.widthM, 'up'),
          road: formatMetres(roadWidthM, 'down'),
        })}
      </Copy>
    </Card>
  );
};

export default memo(PassingDrawing);
