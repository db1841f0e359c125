import { isRegionTooLarge } from '@wide-berth/core';
import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppMap from '../../../components/map/AppMap';
import Pill from '../../../components/Pill';
import RoundButton from '../../../components/RoundButton';
import TextScaleLimit from '../../../components/TextScaleLimit';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMapOverlay } from '../../../hooks/useMapOverlay';
import type { StackProps } from '../../../navigators/routes';
import type { MapHandle } from '../../../services/map';
import { useStoreValue } from '../../../store/hooks';
import { selectRegionCopies } from '../../../store/regions/selectors';
import { lift, MAX_TEXT_SCALE, space, themedStyles } from '../../../theme';
import FrameOverlay from './FrameOverlay';
import RegionOrderPanel from './RegionOrderPanel';
import { useRegionFrame } from './useRegionFrame';

const RegionEditorScreen = ({ navigation }: StackProps<'RegionEditor'>): ReactElement => {
  const styles = useStyles();
  const { t } = useTranslation(['regions', 'common']);
  const safe = useSafeAreaInsets();
  const window = useWindowDimensions();
  const beside = window.width > window.height;
  const map = useRef<MapHandle>(null);
  const [stage, onStageLayout] = useLayoutSize(window);
  const area = useRegionFrame(map, stage);
  const [drawing, setDrawing] = useState(false);
  const copies = useStoreValue(selectRegionCopies);
  useMapOverlay(
    map,
    'regions',
    useMemo(() => copies.map(({ bbox }) => bbox), [copies]),
  );

  return (
    <View style={[styles.screen, beside && styles.split]}>
      <View style={styles.stage} onLayout={onStageLayout}>
        <AppMap
          ref={map}
          explainsGaps
          accessibilityLabel={t('editor.map')}
          onUserMove={area.onUserMove}
          onViewportChange={area.onViewportChange}
        />
        <FrameOverlay
          frame={area.frame}
          stage={stage}
          refused={isRegionTooLarge(area.bbox)}
          drawing={drawing}
          onDrag={area.drag}
          onDrawn={() => setDrawing(false)}
        />
        <View style={[styles.buttons, { top: safe.top + space.s, right: safe.right + space.l }]}>
          <RoundButton
            floating
            icon="arrow-back"
            label={t('common:back')}
            onPress={navigation.goBack}
          />
          <TextScaleLimit maxScale={MAX_TEXT_SCALE.controls}>
            <Pill
              floating
              icon="pencil"
              label={t('editor.draw')}
              checked={drawing}
              onPress={() => setDrawing(!drawing)}
            />
          </TextScaleLimit>
        </View>
      </View>
      <ScrollView
        style={[styles.panel, beside ? styles.side : styles.foot]}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: safe.bottom + space.l, paddingLeft: safe.left + space.l },
        ]}
      >
        <TextScaleLimit maxScale={MAX_TEXT_SCALE.content}>
          <RegionOrderPanel
            area={area}
            hint={t(drawing ? 'editor.drawHint' : 'editor.hint')}
            onOrdered={navigation.goBack}
          />
        </TextScaleLimit>
      </ScrollView>
    </View>
  );
};

const useStyles = themedStyles(({ colours }) => ({
  screen: { flex: 1, userSelect: 'none' },
  split: { flexDirection: 'row-reverse' },
  stage: { flex: 1, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    left: space.l,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  panel: { flexGrow: 0, backgroundColor: colours.card, ...lift.high },
  foot: { maxHeight: '52%' },
  side: { width: '42%', maxWidth: 420 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.m, padding: space.l },
}));

export default memo(RegionEditorScreen);
