import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import ExploreTab from '../screens/explore/ExploreTab';
import PlacesTab from '../screens/places/PlacesTab';
import RegionsTab from '../screens/regions/RegionsTab';
import SettingsTab from '../screens/settings/SettingsTab';
import VehiclesTab from '../screens/vehicles/VehiclesTab';
import { lift, UNSCALED, useTheme } from '../theme';
import type { TabRoutes } from './routes';

const BAR_HEIGHT = 56;
const TAB_ICONS = {
  Explore: 'map',
  Places: 'bookmark',
  Vehicles: 'bus',
  Regions: 'cloud-download',
  Settings: 'settings',
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

const MainTabs = (): ReactElement => {
  const { t } = useTranslation('common');
  const { colours } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={TAB_ICONS[name]} size={23} ink="brand" />
          ) : (
            <Icon name={`${TAB_ICONS[name]}-outline`} size={23} ink="muted" />
          ),
        tabBarInactiveTintColor: colours.muted,
        // As in the system's own tab bars: five labels cannot grow and stay whole.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [UNSCALED, { fontSize: 11, fontWeight: '600' }],
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderTopWidth: 0, ...lift.mid },
      })}
    >
      <Tabs.Screen name="Explore" component={ExploreTab} />
      <Tabs.Screen name="Places" component={PlacesTab} />
      <Tabs.Screen name="Vehicles" component={VehiclesTab} />
      <Tabs.Screen name="Regions" component={RegionsTab} />
      <Tabs.Screen name="Settings" component={SettingsTab} />
    </Tabs.Navigator>
  );
};

export default memo(MainTabs);
