import { useIsFocused } from '@react-navigation/native';
import {
  boundsOf,
  briefRoute,
  type GuidanceView,
  headingOnLine,
  partOfLine,
  pointOnLine,
  toLonLat,
} from '@wide-berth/core';
import { type RefObject, useCallback, useEffect, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { routeOverlays } from '../../components/map/routeOverlays';
import { signFace } from '../../components/signs/signMarks';
import type { LimitSign, MapHandle, MapInsets } from '../../services/map';
import { useStoreValue } from '../../store/hooks';
import { guideFor, selectClosureM } from '../../store/trip/selectors';
import type { Course, Proposal } from '../../store/trip/slice';
import { TOUCH_TARGET } from '../../theme';
import { isStopNext } from './isStopNext';

export const CLOSEST_ZOOM = 16.8;
const WIDEST_ZOOM = 14.8;
const ZOOM_PER_MPS = 0.065;
/** The map closes in on a junction from this far out. */
const JUNCTION = { withinM: 200, zoom: 16.4 };
/** The map takes a second to glide, so it is sent to where the vehicle will then be. */
const GLIDE_S = 1;
const ARROW_ARM_M = 30;
/** More of the route than can be seen behind the vehicle. */
const GREYED_BEHIND_M = 800;
/** A driver who has moved the map gets it back without another touch. */
const RECENTRE_AFTER_MS = 15_000;

export interface DriveMap {
  following: boolean;
  isOverview: boolean;
  onUserMove(): void;
  showOverview(): void;
  recentre(): void;
}

function zoomFor({ speedMps, toStepM, phase }: GuidanceView): number {
  const bySpeed = Math.max(WIDEST_ZOOM, CLOSEST_ZOOM - (speedMps ?? 0) * ZOOM_PER_MPS);
  // Away from the route, the driver needs to see the way back to it.
  if (phase !== 'following') return Math.max(WIDEST_ZOOM, bySpeed - 1);
  return toStepM <= JUNCTION.withinM ? Math.max(bySpeed, JUNCTION.zoom) : bySpeed;
}

/** Draws the route once, and moves only the vehicle and the camera with each fix. */
export function useDriveMap(
  map: RefObject<MapHandle | null>,
  course: Course,
  view: GuidanceView,
  proposal: Proposal | null,
  insets: Partial<MapInsets>,
): DriveMap {
  const focused = useIsFocused();
  // A new object for each touch, so that the wait to recentre starts again.
  const [camera, setCamera] = useState<{ mode: 'follow' | 'overview' | 'free' }>({
    mode: 'follow',
  });
  const closureM = useStoreValue(selectClosureM);
  const { line } = guideFor(course);
  const { route, plan, vehicle, departureMs } = course;
  const { step, phase } = view;
  const obstacle = view.wrongTurn?.obstacle;
  const showsTurn = phase === 'following' && step.maneuverType !== 'arrive' && !isStopNext(view);
  const offered = proposal?.route;
  const moving = (view.speedMps ?? 0) > 2;

  const overlays = useMemo(
    () => routeOverlays(route, briefRoute(route, vehicle, departureMs), plan),
    [route, vehicle, departureMs, plan],
  );
  useEffect(() => {
    map.current?.setOverlays({
      ...overlays,
      route,
      pins: [{ kind: 'destination', at: [plan.destLon, plan.destLat] }],
    });
  }, [map, overlays, route, plan]);

  useEffect(() => {
    const signs: LimitSign[] = [...overlays.signs];
    if (obstacle) {
      const { limit, osmWayId } = obstacle;
      signs.push({ ...signFace(limit), osmWayId, at: toLonLat(obstacle), breached: true });
    }
    if (closureM !== null) {
      signs.push({ ...signFace(), at: pointOnLine(line, closureM), breached: true });
    }
    map.current?.setOverlays({ signs, otherRoutes: offered ? [offered] : [] });
  }, [map, overlays, line, obstacle, closureM, offered]);

  useEffect(() => {
    const { atM, exitM = 0 } = step;
    map.current?.setOverlays({
      turnArrow: showsTurn ? partOfLine(line, atM - ARROW_ARM_M, atM + exitM + ARROW_ARM_M) : null,
    });
  }, [map, line, step, showsTurn]);

  useEffect(() => {
    if (!focused) return;
    const soonM = view.atM + (view.speedMps ?? 0) * GLIDE_S;
    const { at, headingDeg } = view.onLine
      ? {
          at: pointOnLine(line, soonM),
          headingDeg: headingOnLine(line, Math.min(soonM, line.lengthM)),
        }
      : view;
    map.current?.setOverlays({ position: { at, headingDeg } });
    if (camera.mode !== 'follow') return;
    map.current?.setOverlays({ driven: partOfLine(line, view.atM - GREYED_BEHIND_M, view.atM) });
    map.current?.follow({ at, headingDeg, zoom: zoomFor(view) });
  }, [map, line, view, camera, focused]);

  const showRest = useLatestCallback(() => {
    map.current?.setOverlays({ driven: partOfLine(line, 0, view.atM) });
    map.current?.fitBounds(boundsOf([view.at, ...partOfLine(line, view.atM, line.lengthM)]), {
      insets: { ...insets, right: (insets.right ?? 0) + TOUCH_TARGET },
    });
  });
  useEffect(() => {
    if (camera.mode === 'overview') showRest();
  }, [camera, line, insets, showRest]);

  const recentre = useCallback(() => setCamera({ mode: 'follow' }), []);
  useEffect(() => {
    if (camera.mode === 'follow' || !moving) return;
    const timer = setTimeout(recentre, RECENTRE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [camera, moving, recentre]);

  return {
    following: camera.mode === 'follow',
    isOverview: camera.mode === 'overview',
    onUserMove: useCallback(() => setCamera({ mode: 'free' }), []),
    showOverview: useCallback(() => setCamera({ mode: 'overview' }), []),
    recentre,
  };
}
