import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { GuidanceView, Settings } from '@wide-berth/core';
import { type RefObject, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { usePrompts } from '../../components/prompts/usePrompts';
import type { MapHandle, MapInsets } from '../../services/map';
import { useStoreDispatch, useStoreValue } from '../../store/hooks';
import { selectOnline } from '../../store/slices/lifecycle';
import { settingsChanged } from '../../store/slices/settings';
import { repeatInstruction } from '../../store/trip/driving';
import { selectClosureM, selectHasLiveTraffic } from '../../store/trip/selectors';
import { type Course, tripEnded } from '../../store/trip/slice';
import { type DriveAlert, driveAlerts } from './alerts/driveAlerts';
import { useProposalAlert } from './alerts/useProposalAlert';
import { headMessage } from './turn/headMessage';
import type { HeadMessage } from './turn/MessageCard';
import { type DriveMap, useDriveMap } from './useDriveMap';

/** More cannot be taken in at a glance. */
const MAX_ALERTS = 2;

interface Drive extends DriveMap {
  settings: Settings;
  online: boolean;
  liveTraffic: boolean;
  message: HeadMessage | null;
  alerts: DriveAlert[];
  insets: Partial<MapInsets>;
  setInsets(insets: MapInsets): void;
  toggleVoice(): void;
  repeat(): void;
  openRoutes(): void;
  endTrip(): void;
}

/** All that the Navigation screen does. Guidance itself runs in the store, screen or no screen. */
export function useDrive(
  map: RefObject<MapHandle | null>,
  course: Course,
  view: GuidanceView,
): Drive {
  const { t } = useTranslation('navigation');
  const dispatch = useStoreDispatch();
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const settings = useStoreValue((state) => state.settings);
  const proposal = useStoreValue(({ trip }) => trip.proposal);
  const failure = useStoreValue(({ trip }) => trip.replan.failure);
  const closureM = useStoreValue(selectClosureM);
  const [insets, setInsets] = useState<Partial<MapInsets>>({});
  const question = useProposalAlert(
    proposal,
    course.vehicle,
    closureM === null ? 0 : closureM - view.atM,
  );
  const { voiceOn, units } = settings;
  const online = useStoreValue(selectOnline);

  const confirmEndTrip = useLatestCallback(async () => {
    const confirmed =
      view.phase === 'arrived' ||
      (await confirm({
        title: t('leave.title'),
        message: t(online ? 'leave.message' : 'leave.offlineMessage'),
        confirmLabel: t('endTrip'),
        cancelLabel: t('leave.stay'),
      }));
    if (confirmed) dispatch(tripEnded());
  });
  usePreventRemove(true, confirmEndTrip);
  // Offline, a stray tap would discard a route that cannot be planned again.
  const endTrip = useLatestCallback(() => (online ? dispatch(tripEnded()) : confirmEndTrip()));

  return {
    ...useDriveMap(map, course, view, proposal, insets),
    settings,
    online,
    liveTraffic: useStoreValue(selectHasLiveTraffic),
    message: headMessage(view, course, { failure, blocked: proposal?.reason === 'blocked' }, units),
    // A diversion's own banner already names the closure.
    alerts: driveAlerts(view, course, proposal ? null : closureM, settings)
      .slice(0, question ? MAX_ALERTS - 1 : MAX_ALERTS)
      .concat(question ?? []),
    insets,
    setInsets,
    toggleVoice: useCallback(
      () => void dispatch(settingsChanged({ voiceOn: !voiceOn })),
      [dispatch, voiceOn],
    ),
    repeat: useCallback(() => dispatch(repeatInstruction()), [dispatch]),
    openRoutes: useCallback(
      () => navigation.navigate('RouteOptions', { mode: 'enroute' }),
      [navigation],
    ),
    endTrip,
  };
}
