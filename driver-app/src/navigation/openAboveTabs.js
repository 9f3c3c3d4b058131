import { CommonActions } from '@react-navigation/native';

/** Replaces the open flow with `route`, so that Back leads to the tabs and not into the flow. */
export function openAboveTabs(navigation, route) {
  const rootNavigation = navigation.getParent() ?? navigation;
  rootNavigation.dispatch((state) =>
    CommonActions.reset({ index: 1, routes: [state.routes[0], route] }),
  );
}
