import {
  formatDistance,
  type GuidanceView,
  roadClassOf,
  spokenInstruction,
  type Step,
  type Units,
} from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLargeText } from '../../../hooks/useTextScale';
import { space } from '../../../theme';
import DriveText from '../text/DriveText';
import HeadCard from './HeadCard';
import LaneStrip from './LaneStrip';
import ManeuverIcon from './ManeuverIcon';
import RoadPlate from './RoadPlate';

const NOW_M = 15;

interface Props {
  view: GuidanceView;
  units: Units;
  destinationLabel: string;
}

/** The picture already says "at the roundabout", and the road has a line of its own. */
const actionOf = (step: Step): string =>
  spokenInstruction(step, { brief: true, atJunction: !step.junctionRef });

const TurnCard = ({ view, units, destinationLabel }: Props): ReactElement => {
  const { t } = useTranslation('navigation');
  const iconSize = useLargeText() ? 52 : 72;
  const { step, stepRoad, toStepM, approaching } = view;
  const lanes = approaching ? step.lanes : undefined;
  const thenStep = approaching ? view.thenStep : null;
  // Signs show where a road leads sooner than what it is called.
  const name =
    step.maneuverType === 'arrive'
      ? destinationLabel
      : step.towards?.slice(0, 2).join(', ') || step.roadName;

  const footer = (lanes || thenStep) && (
    <>
      {lanes && <LaneStrip lanes={lanes} turn={step.turn ?? 'straight'} />}
      {thenStep && (
        <View
          accessible
          role="img"
          aria-label={t('thenStep', { instruction: thenStep.instruction })}
          style={styles.row}
        >
          <DriveText size="medium" ink="onSolid">
            {t('then')}
          </DriveText>
          <ManeuverIcon step={thenStep} size={34} />
        </View>
      )}
    </>
  );

  return (
    <HeadCard tone="brand" picture={<ManeuverIcon step={step} size={iconSize} />} footer={footer}>
      <DriveText size="huge" ink="onSolid" style={styles.figures}>
        {toStepM < NOW_M ? t('now') : formatDistance(toStepM, units)}
      </DriveText>
      <DriveText
        size={name || step.roadRef ? 'medium' : 'large'}
        ink="onSolid"
        style={styles.action}
      >
        {actionOf(step)}
      </DriveText>
      <View style={styles.row}>
        {!!step.roadRef && (
          <RoadPlate number={step.roadRef} primaryRoute={roadClassOf(stepRoad) === 'trunk'} />
        )}
        {!!name && (
          <DriveText size="large" ink="onSolid">
            {name}
          </DriveText>
        )}
      </View>
    </HeadCard>
  );
};

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'] },
  action: { fontWeight: '500' },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
});

export default memo(TurnCard);
