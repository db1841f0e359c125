import type { VehicleKind, VehicleMeasure } from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { corner, space, themedStyles, useTheme } from '../../../theme';
import { GROUND_Y, OUTLINES } from './outlines';
import SideView from './SideView';

const SHEET = { x: -66, y: -5, width: 216, height: 72 };
const FRONT_X = -38;
const RULE_Y = GROUND_Y + 6;

const across = (from: number, to: number): string =>
  `M${from} ${RULE_Y}H${to}M${from} ${RULE_Y - 3}v6M${to} ${RULE_Y - 3}v6`;

/** The vehicle from the front and the side, with a rule along each thing to measure. */
const MeasureGuide = ({ kind }: { kind: VehicleKind }): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation('vehicles');
  const { colours, tones } = useTheme();
  const { left, right, roof, top, breadth } = OUTLINES[kind];
  const [nearSide, offSide] = [FRONT_X - breadth / 2, FRONT_X + breadth / 2];
  const paint = tones.neutral.ink;
  const ground = tones.brand.tint;
  const glassY = Math.max(roof + 3, 20);
  const rules: { measure: VehicleMeasure; path: string; x: number; y: number }[] = [
    { measure: 'widthM', path: across(nearSide, offSide), x: FRONT_X, y: RULE_Y + 9 },
    { measure: 'lengthM', path: across(left, right), x: (left + right) / 2, y: RULE_Y + 9 },
    {
      measure: 'heightM',
      path: `M${right + 6} ${top}V${GROUND_Y}m-3 0h6M${right + 3} ${top}h6`,
      x: right + 20,
      y: (top + GROUND_Y) / 2 + 2,
    },
  ];

  return (
    <View accessible role="img" aria-label={t('drawing')} style={styles.frame}>
      <Svg
        width="100%"
        height={112}
        viewBox={`${SHEET.x} ${SHEET.y} ${SHEET.width} ${SHEET.height}`}
      >
        <Path
          d={`M${nearSide - 3} 27v4M${offSide + 3} 27v4`}
          stroke={colours.outline}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={`M${nearSide + 5} 44v3.5M${offSide - 5} 44v3.5`}
          stroke={paint}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect x={nearSide} y={roof} width={breadth} height={45 - roof} rx={4} fill={paint} />
        <Rect
          x={nearSide + 3}
          y={glassY}
          width={breadth - 6}
          height={33 - glassY}
          rx={1.5}
          fill={ground}
        />
        <Path
          d={`M${nearSide + 4} 39h4M${offSide - 4} 39h-4`}
          stroke={ground}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <SideView kind={kind} colour={paint} ground={ground} />
        <Path
          d={`M${nearSide} 46V${RULE_Y}M${offSide} 46V${RULE_Y}M${right - 30} ${top - 0.3}H${right + 3}`}
          stroke={tones.brand.ink}
          strokeWidth={0.5}
          strokeDasharray="1.5 1.5"
        />
        {rules.map(({ measure, path, x, y }) => (
          <G key={measure}>
            <Path d={path} stroke={tones.brand.ink} strokeWidth={1} fill="none" />
            <Text
              x={x}
              y={y}
              fill={tones.brand.ink}
              fontSize={7}
              fontWeight="600"
              fontFamily="sans-serif"
              textAnchor="middle"
            >
              {t(`measures.${measure}`)}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
};

const useStyles = themedStyles(({ tones }) => ({
  frame: { padding: space.s, borderRadius: corner.m, backgroundColor: tones.brand.tint },
}));

export default memo(MeasureGuide);
