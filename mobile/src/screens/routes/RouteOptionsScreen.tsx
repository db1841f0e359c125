import { toLonLat } from '@wide-berth/core';
import { memo, useCallback, useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppMap from '../../components/map/AppMap';
import MapPanel from '../../components/map/MapPanel';
import { usePanelLayout } from '../../components/map/usePanelLayout';
import RoundButton from '../../components/RoundButton';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLargeText } from '../../hooks/useTextScale';
import type { StackProps } from '../../navigators/routes';
import type { MapHandle } from '../../services/map';
import { useStoreValue } from '../../store/hooks';
import { space, TOUCH_TARGET } from '../../theme';
import KeepOfflineRow from '../regions/KeepOfflineRow';
import RoadDetail from '../road/RoadDetail';
import AlongTheWay from './AlongTheWay';
import BeforeYouGo from './BeforeYouGo';
import CandidateList from './CandidateList';
import ChosenRoads from './ChosenRoads';
import JourneyEnds from './JourneyEnds';
import JourneyExtras from './JourneyExtras';
import NoRoutesYet from './NoRoutesYet';
import PlanNotices from './PlanNotices';
import StartBar from './StartBar';
import TightestTiles from './TightestTiles';
import { useRouteOptions } from './useRouteOptions';

const OPENING_ZOOM = 12;

const RouteOptionsScreen = ({ navigation, route }: StackProps<'RouteOptions'>): ReactElement => {
  const { t } = useTranslation(['routes', 'common', 'map']);
  const safe = useSafeAreaInsets();
  const mode = route.params?.mode ?? 'pretrip';
  const destination = useStoreValue((state) => state.journey.destination);
  const map = useRef<MapHandle>(null);
  const [header, onHeaderLayout] = useLayoutSize({ width: 0, height: TOUCH_TARGET });
  // Large text moves the journey's ends into the list, where they can scroll.
  const largeText = useLargeText();
  const panel = usePanelLayout(header.height);
  const endsFloat = !panel.beside && !largeText;

  const { left, bottom } = panel.covers;
  const top = safe.top + space.s + header.height;
  const insets = useMemo(
    () => ({ top, left, bottom, right: safe.right }),
    [top, left, bottom, safe.right],
  );
  const options = useRouteOptions(mode, map, panel, insets);
  const { chosen, bounds, inspected, lens, showWhole } = options;
  // The cards answer a tap at once, and the longer briefing follows.
  const briefed = useDeferredValue(chosen);

  const explore = useCallback(
    () => navigation.popTo('Tabs', { screen: 'Explore', params: { around: bounds ?? undefined } }),
    [bounds, navigation],
  );

  return (
    <View style={styles.stage} onLayout={panel.onStageLayout}>
      <AppMap
        ref={map}
        accessibilityLabel={t('map')}
        initialView={
          destination ? { centre: toLonLat(destination), zoom: OPENING_ZOOM } : undefined
        }
        insets={insets}
        caption={t('map:routeOnly')}
        {...options.mapEvents}
      />
      <View
        style={[
          styles.overMap,
          !endsFloat && styles.row,
          { top: safe.top, left, right: safe.right },
        ]}
      >
        <View onLayout={onHeaderLayout} style={styles.header}>
          {endsFloat ? (
            <JourneyEnds floating fixed={mode === 'enroute'} />
          ) : (
            <RoundButton
              floating
              icon="arrow-back"
              label={t('common:back')}
              onPress={navigation.goBack}
            />
          )}
        </View>
        {options.lookingCloser && (
          <View style={styles.overviewButton}>
            <RoundButton
              floating
              icon="scan"
              ink="brand"
              label={t('showWhole')}
              onPress={showWhole}
            />
          </View>
        )}
      </View>

      <MapPanel
        layout={panel}
        footer={<StartBar />}
        detail={
          chosen &&
          inspected && (
            <RoadDetail
              key={inspected.road.osmWayId}
              {...inspected}
              vehicle={chosen.offer.vehicle}
              onClose={showWhole}
            />
          )
        }
      >
        {panel.beside && !largeText && <JourneyEnds fixed={mode === 'enroute'} />}
        {chosen ? (
          <>
            <PlanNotices briefed={chosen} lens={lens} />
            <CandidateList />
          </>
        ) : (
          <NoRoutesYet hindrance={options.hindrance} retry={options.retry} mode={mode} />
        )}
        {largeText && <JourneyEnds fixed={mode === 'enroute'} />}
        {chosen && briefed && (
          <>
            <BeforeYouGo briefed={briefed} lens={lens} />
            <TightestTiles briefed={briefed} lens={lens} />
            <AlongTheWay key={briefed.route.id} briefed={briefed} lens={lens} />
          </>
        )}
        <ChosenRoads onPick={mode === 'pretrip' ? explore : undefined} />
        {chosen && briefed && <KeepOfflineRow line={briefed.route.geometry} />}
        <JourneyExtras />
      </MapPanel>
    </View>
  );
};

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  overMap: {
    position: 'absolute',
    gap: space.s,
    paddingTop: space.s,
    paddingHorizontal: space.l,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  header: { pointerEvents: 'box-none' },
  overviewButton: { alignSelf: 'flex-end' },
});

export default memo(RouteOptionsScreen);
