import { formatDuration, toLonLat, travelTimeS, type PlanNotice } from '@wide-berth/core';

import { NO_ROUTE_OVERLAYS, routeOverlays } from '../../components/map/routeOverlays';
import { signFace } from '../../components/signs/signMarks';
import type { MapOverlays, RouteLine } from '../../services/map';
import type { BriefedRoute } from './briefedRoute';

type BarredNotice = Extract<PlanNotice, { code: 'direct_route_barred' }>;

export const barredNoticeOf = ({ offer }: BriefedRoute): BarredNotice | undefined =>
  offer.notices.find((notice) => notice.code === 'direct_route_barred');

export const routeLine = ({ route }: BriefedRoute): RouteLine => ({
  id: route.id,
  geometry: route.geometry,
  label: formatDuration(travelTimeS(route)),
});

/** All that the preview draws for the selected route. */
export function routeMarks(briefed: BriefedRoute | undefined): Partial<MapOverlays> {
  if (!briefed) return { ...NO_ROUTE_OVERLAYS, route: null, barredRoute: null };
  const barred = barredNoticeOf(briefed);
  return {
    ...routeOverlays(briefed.route, briefed, briefed.offer.plan),
    route: routeLine(briefed),
    barredRoute: barred
      ? {
          geometry: barred.geometry,
          obstacle: {
            ...signFace(barred.obstacle.limit),
            osmWayId: barred.osmWayId,
            at: toLonLat(barred.obstacle),
            breached: true,
          },
        }
      : null,
  };
}
