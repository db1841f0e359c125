import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, type ReactElement } from 'react';

import TripHost from '../components/TripHost';
import TapShield from '../components/TapShield';
import { useStorageAlerts } from '../hooks/useStorageAlerts';
import NavigationScreen from '../screens/navigation/NavigationScreen';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import RouteOptionsScreen from '../screens/routes/RouteOptionsScreen';
import SearchScreen from '../screens/search/SearchScreen';
import RegionEditorScreen from '../screens/regions/editor/RegionEditorScreen';
import AboutScreen from '../screens/settings/AboutScreen';
import AvoidedRoadsScreen from '../screens/settings/AvoidedRoadsScreen';
import VehicleEditorScreen from '../screens/vehicles/VehicleEditorScreen';
import { useServices } from '../services';
import { useStoreDispatch, useStoreValue } from '../store/hooks';
import { connectionChanged } from '../store/slices/lifecycle';
import MainTabs from './MainTabs';
import type { StackRoutes } from './routes';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackRoutes>();

const AppStack = (): ReactElement => {
  const dispatch = useStoreDispatch();
  const { network } = useServices();
  const onboarded = useStoreValue((state) => state.lifecycle.onboarded);
  useStorageAlerts();
  useEffect(
    () => network.watch((online) => dispatch(connectionChanged(online))),
    [network, dispatch],
  );

  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      <StatusBar style="auto" />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        layout={({ children, state }) => (
          <>
            {children}
            <TapShield key={state.routes[state.index].key} />
          </>
        )}
      >
        {onboarded ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="RouteOptions" component={RouteOptionsScreen} />
            <Stack.Screen
              name="Navigation"
              component={NavigationScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
            <Stack.Screen name="RegionEditor" component={RegionEditorScreen} />
            <Stack.Screen name="AvoidedRoads" component={AvoidedRoadsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      <TripHost />
    </NavigationContainer>
  );
};

export default memo(AppStack);
