import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/common/Icon';
import { AccountScreen } from '../screens/account/AccountScreen';
import { LeasesScreen } from '../screens/leases/LeasesScreen';
import { PropertiesScreen } from '../screens/properties/PropertiesScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { usePalette } from '../theme/usePalette';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

function createIconOptions(
  icon: 'document-text' | 'home' | 'copy' | 'person-circle'
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'primary' : 'muted'}
      />
    ),
  };
}

export function TabNavigator() {
  const palette = usePalette();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.muted,
        // The bar has a fixed height, like the platforms' own tab bars.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
      }}>
      <Tab.Screen
        name="Leases"
        component={LeasesScreen}
        options={createIconOptions('document-text')}
      />
      <Tab.Screen
        name="Properties"
        component={PropertiesScreen}
        options={createIconOptions('home')}
      />
      <Tab.Screen
        name="Templates"
        component={TemplatesScreen}
        options={createIconOptions('copy')}
      />
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={createIconOptions('person-circle')}
      />
    </Tab.Navigator>
  );
}
