import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { selectSignedInToken } from '../stores/sessionStore';
import { colors } from '../theme/colors';
import { getInitialRoutes } from './initialRoutes';
import { getStackRoutes } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export default function RootNavigator(containerProps) {
  const { stores } = useServices();
  const token = useStore(stores.session, selectSignedInToken);
  const isSignedIn = token !== null;

  // The key discards every screen, and its state, when a session starts or ends.
  return (
    <NavigationContainer
      key={token}
      theme={theme}
      initialState={{ routes: getInitialRoutes(stores) }}
      {...containerProps}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {getStackRoutes(isSignedIn).map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
