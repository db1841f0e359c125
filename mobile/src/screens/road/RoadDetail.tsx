import {
  isFerry,
  isNarrowerThan,
  isOneWay,
  judgeRoad,
  roadHazards,
  type RoadSegment,
  type Run,
  type TripWindow,
  type Vehicle,
} from '@wide-berth/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Copy from '../../components/Copy';
import RoundButton from '../../components/RoundButton';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import { useBackPress } from '../../hooks/useBackPress';
import { useLargeText } from '../../hooks/useTextScale';
import { corner, space, STATUS_TONES, useTheme } from '../../theme';
import { dotted, roadName, roadTraits } from '../../wording/roadNames';
import { verdictWording } from '../../wording/verdicts';
import PassingDrawing from './PassingDrawing';
import RoadFactTiles from './RoadFactTiles';
import RoadHazardList from './RoadHazardList';
import RoadNotes from './RoadNotes';
import { useRoadChoice } from './useRoadChoice';
import VerdictPicture from './VerdictPicture';

const MAP_DATE = { day: 'numeric', month: 'long', year: 'numeric', timeZone: 'UTC' } as const;

export interface InspectedRoad {
  road: RoadSegment;
  /** How and when a route drives the road. Without these it gets the stricter reading. */
  run?: Run;
  when?: TripWindow;
}

interface Props extends InspectedRoad {
  vehicle: Vehicle;
  onClose: () => void;
}

const RoadDetail = ({ road, run, when, vehicle, onClose }: Props): ReactElement => {
  const { t } = useTranslation('roads');
  const { colours, tones } = useTheme();
  const { isIn, toggle } = useRoadChoice(road, onClose);
  const roomy = !useLargeText();
  useBackPress(onClose);
  const verdict = judgeRoad(road, vehicle, run, when);
  const { title, detail } = verdictWording(verdict, road, vehicle);
  const tone = verdict ? STATUS_TONES[verdict.status] : 'brand';

  return (
    <>
      <View style={styles.header}>
        <View style={styles.words}>
          <Copy role="heading" variant="heading">
            {roadName(road)}
          </Copy>
          <Copy variant="caption" ink="muted">
            {roadTraits(road, vehicle)}
          </Copy>
        </View>
        <RoundButton icon="close" label={t('detail.close')} ink="muted" onPress={onClose} />
      </View>

      <View
        accessible
        style={[
          styles.verdict,
          { backgroundColor: tone === 'neutral' ? colours.card : tones[tone].tint },
        ]}
      >
        {roomy && <VerdictPicture verdict={verdict} />}
        <View style={styles.words}>
          <Copy variant="strong" ink={tone}>
            {dotted(verdict && t(`status.${verdict.status}`), title)}
          </Copy>
          <Copy variant="caption" ink={tone}>
            {detail}
          </Copy>
        </View>
      </View>

      <RoadHazardList hazards={roadHazards(road, vehicle, run, when)} roadWidthM={road.widthM} />
      <RoadFactTiles road={road} vehicle={vehicle} run={run} when={when} />

      <View style={styles.actions}>
        <Button
          label={t(isIn('included') ? 'detail.included' : 'detail.include')}
          icon={isIn('included') ? 'remove-circle-outline' : 'add-circle-outline'}
          look={isIn('included') || verdict?.status === 'restricted' ? 'outline' : 'solid'}
          onPress={() => toggle('included')}
          style={styles.action}
        />
        <Button
          label={t(isIn('excluded') ? 'detail.excluded' : 'detail.exclude')}
          icon={isIn('excluded') ? 'arrow-undo-outline' : 'close-circle-outline'}
          look="outline"
          onPress={() => toggle('excluded')}
          style={styles.action}
        />
      </View>

      <RoadNotes road={road} verdict={verdict} />
      {road.widthM !== null && !isFerry(road) && (
        <PassingDrawing
          roadWidthM={road.widthM}
          vehicle={vehicle}
          alone={isOneWay(road) || isNarrowerThan(road, vehicle)}
        />
      )}

      <RowGroup
        footnote={t('detail.mapDate', {
          date: new Date(road.fetchedAt).toLocaleDateString('en-GB', MAP_DATE),
        })}
      >
        <SwitchRow
          label={t('detail.avoidAlways')}
          hint={t('detail.avoidAlwaysHint')}
          value={isIn('avoided')}
          onChange={() => toggle('avoided')}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.s },
  words: { flex: 1, gap: 2, alignSelf: 'center' },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: corner.m,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  action: { flexGrow: 1, maxWidth: '100%' },
});

export default memo(RoadDetail);
