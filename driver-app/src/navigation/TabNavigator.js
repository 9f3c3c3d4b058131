import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useRecentReceiptsSync } from '../hooks/useRecentReceipts';
import { usePushNotifications } from '../screens/notifications/usePushNotifications';
import { usePixKeysPrefetch } from '../screens/pix/keys/usePixKeys';
import { findTabRoute } from './routes';
import TabBar from './TabBar';
import { TABS } from './tabs';

const Tab = createBottomTabNavigator();

const tabRoutes = Object.keys(TABS).map(findTabRoute);

export default function TabNavigator() {
  useRecentReceiptsSync();
  usePixKeysPrefetch();
  usePushNotifications();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {tabRoutes.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
