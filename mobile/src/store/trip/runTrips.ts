import { type ClockTick, type Fix, retryGapMs } from '@wide-berth/core';
import { t } from 'i18next';

import type { Services } from '../../services';
import type { FixListener, LocationService, StopWatching } from '../../services/location';
import { showToast } from '../../services/toasts';
import { fixReceived } from '../slices/location';
import type { AppDispatch, AppState, StartListening } from '../types';
import { guideBy } from './driving';
import { refreshTraffic } from './refreshTraffic';
import { replan } from './replan';
import { selectIsGuiding } from './selectors';
import { trafficExpired } from './slice';

const TICK_MS = 1000;
const TRAFFIC_REFRESH_MS = 3 * 60_000;
const TRAFFIC_EXPIRY_MS = 15 * 60_000;

const ignore = (): undefined => undefined;

async function trackOrWatch(location: LocationService, onFix: FixListener): Promise<StopWatching> {
  try {
    const notice = { title: t('location:tracking.title'), body: t('location:tracking.body') };
    return await location.track(onFix, notice);
  } catch {
    showToast('error', t('location:trackingFailed.title'), t('location:trackingFailed.message'));
    return location.watch(onFix);
  }
}

/** Feeds guidance with fixes and ticks, whichever screen is showing. Gives the way to stop. */
function runTrip(
  dispatch: AppDispatch,
  getState: () => AppState,
  { location, wake }: Services,
): () => void {
  let heardAtMs = Date.now();
  let plannedAtMs = Date.now();
  let wasOnline = true;

  // Checked on every fix as well as every tick, since timers may sleep behind a lock screen.
  const advance = (input: Fix | ClockTick): void => {
    dispatch(guideBy(input));
    const { trip, lifecycle } = getState();
    const { state } = trip.session ?? {};
    const { attempts } = trip.replan;
    const idleMs = Date.now() - plannedAtMs;
    const reconnected = lifecycle.online && !wasOnline;
    wasOnline = lifecycle.online;

    const replanDue =
      state === 'offRoute' && (attempts === 0 || reconnected || idleMs >= retryGapMs(attempts));
    const { phase, astrayS } = trip.guidance?.progress ?? {};
    const refreshDue =
      phase === 'following' && astrayS === null && lifecycle.online && idleMs >= TRAFFIC_REFRESH_MS;
    if (replanDue || refreshDue || state === 'rerouting') plannedAtMs = Date.now();
    if (replanDue) void dispatch(replan());
    if (refreshDue) void dispatch(refreshTraffic());
    if (trip.traffic?.live && Date.now() - trip.traffic.updatedAtMs > TRAFFIC_EXPIRY_MS) {
      dispatch(trafficExpired());
    }
  };

  const awake = wake.hold().catch(ignore);
  const clock = setInterval(() => advance({ sinceLastFixMs: Date.now() - heardAtMs }), TICK_MS);
  const tracking = trackOrWatch(location, (fix) => {
    heardAtMs = Date.now();
    dispatch(fixReceived(fix));
    advance(fix);
  }).catch(ignore);

  return () => {
    clearInterval(clock);
    void tracking.then((stop) => stop?.());
    awake.then(() => wake.release()).catch(ignore);
  };
}

export function runTrips(startListening: StartListening): void {
  let stopTrip: (() => void) | undefined;
  startListening({
    predicate: (_, now, before) => selectIsGuiding(now) !== selectIsGuiding(before),
    effect(_, { dispatch, getState, extra }) {
      stopTrip?.();
      stopTrip = selectIsGuiding(getState()) ? runTrip(dispatch, getState, extra) : undefined;
    },
  });
}
