import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LocationPrompt from '../../components/LocationPrompt';
import AppMap from '../../components/map/AppMap';
import MapPanel from '../../components/map/MapPanel';
import { usePanelLayout } from '../../components/map/usePanelLayout';
import RoundButton from '../../components/RoundButton';
import TextScaleLimit from '../../components/TextScaleLimit';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLargeText } from '../../hooks/useTextScale';
import type { TabProps } from '../../navigators/routes';
import type { MapHandle } from '../../services/map';
import { MAX_TEXT_SCALE, space, TOUCH_TARGET } from '../../theme';
import RoadDetail from '../road/RoadDetail';
import JourneyCard from './JourneyCard';
import Legend from './Legend';
import PlaceShortcuts from './PlaceShortcuts';
import SearchBar from './SearchBar';
import { useExplore } from './useExplore';

const ExploreTab = ({ route }: TabProps<'Explore'>): ReactElement => {
  const { t } = useTranslation('explore');
  const safe = useSafeAreaInsets();
  const map = useRef<MapHandle>(null);
  const panel = usePanelLayout();
  const { vehicle, road, coverage, mapEvents, closeRoad, recentre, retryRoads } = useExplore(
    map,
    panel,
    route.params?.around,
  );
  const [promptDismissed, setPromptDismissed] = useState(false);
  const [head, onHeadLayout] = useLayoutSize({ width: 0, height: 112 });
  const [foot, onFootLayout] = useLayoutSize({ width: 0, height: 52 });

  const { beside, covers, sideWidth } = panel;
  const inspecting = road !== null;
  // Large shortcuts fill the side of a landscape screen, where the map's credit would be.
  const left = useLargeText() && beside ? sideWidth : safe.left;
  const insets = useMemo(
    () =>
      inspecting
        ? { ...covers, top: safe.top, right: safe.right }
        : {
            ...safe,
            left,
            top: safe.top + (beside ? 0 : head.height),
            bottom: beside ? 0 : foot.height,
          },
    [beside, covers, foot.height, head.height, inspecting, left, safe],
  );
  // Road Detail hides the legend, so the map itself says when road colours are missing.
  const caption = inspecting && coverage !== 'complete' ? t(`coverage.${coverage}`) : undefined;
  const margins = { top: safe.top, left: safe.left, right: safe.right };
  const legend = <Legend coverage={coverage} onRetry={retryRoads} />;
  const recentreButton = (
    <View style={[styles.clearing, !beside && styles.aboveCredit]}>
      <RoundButton floating icon="locate" ink="brand" label={t('recentre')} onPress={recentre} />
    </View>
  );

  return (
    <View style={styles.stage} onLayout={panel.onStageLayout}>
      <AppMap
        ref={map}
        accessibilityLabel={t('map')}
        insets={insets}
        explainsGaps
        caption={caption}
        {...mapEvents}
      />
      {road && vehicle ? (
        <MapPanel
          layout={panel}
          detail={
            <RoadDetail key={road.osmWayId} road={road} vehicle={vehicle} onClose={closeRoad} />
          }
        />
      ) : (
        <View style={[styles.controls, margins, beside && styles.across]}>
          <View
            onLayout={onHeadLayout}
            style={[styles.head, beside && { width: sideWidth - safe.left }]}
          >
            <TextScaleLimit maxScale={MAX_TEXT_SCALE.content}>
              <SearchBar />
              <PlaceShortcuts />
            </TextScaleLimit>
          </View>
          <View style={styles.rest}>
            {!beside && recentreButton}
            <ScrollView
              tabIndex={0}
              onLayout={onFootLayout}
              style={styles.foot}
              contentContainerStyle={styles.cards}
            >
              <TextScaleLimit maxScale={MAX_TEXT_SCALE.controls}>
                {beside && legend}
                <JourneyCard />
                {!promptDismissed && <LocationPrompt onDismiss={() => setPromptDismissed(true)} />}
                {!beside && legend}
              </TextScaleLimit>
            </ScrollView>
            {beside && recentreButton}
          </View>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  controls: { position: 'absolute', bottom: 0, pointerEvents: 'box-none' },
  across: { flexDirection: 'row' },
  head: {
    gap: space.s,
    paddingTop: space.s,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
  rest: { flex: 1, pointerEvents: 'box-none' },
  clearing: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET + space.s,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingHorizontal: space.l,
    paddingBottom: space.s,
    pointerEvents: 'box-none',
  },
  aboveCredit: { minHeight: 2 * TOUCH_TARGET },
  foot: { flexGrow: 0 },
  cards: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
});

export default memo(ExploreTab);
