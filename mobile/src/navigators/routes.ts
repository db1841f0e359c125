import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Bbox, Place, RoutePlan } from '@wide-berth/core';

/** What picking a search result does: set an end of the trip, or keep it as a place. */
export type SearchPurpose = 'destination' | 'start' | Place['kind'];

export type TabRoutes = {
  Explore: { around?: Bbox } | undefined;
  Places: undefined;
  Vehicles: undefined;
  Regions: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Search: { purpose: SearchPurpose };
  RouteOptions: { mode: RoutePlan['mode'] } | undefined;
  Navigation: undefined;
  VehicleEditor: { vehicleId?: string };
  RegionEditor: undefined;
  AvoidedRoads: undefined;
  About: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackProps<'Tabs'>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
