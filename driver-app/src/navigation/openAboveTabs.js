import { CommonActions } from '@react-navigation/native';

/** Replaces the open flow with `route`, so that Back leads to Home and not into the flow. */
export function openAboveTabs(navigation, route) {
  const rootNavigation = navigation.getParent() ?? navigation;
  rootNavigation.dispatch((state) => {
    const tabsRoute = { ...state.routes[0], params: { screen: 'Home' } };
    return CommonActions.reset({ index: 1, routes: [tabsRoute, route] });
  });
}
