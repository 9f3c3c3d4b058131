import { useStore } from 'zustand';

import { useServices } from './useServices';

/** Returns `[value, setValue]` for a preference that stays on this phone until sign-out. */
export function usePreference(name) {
  const { preferences } = useServices().stores;
  const value = useStore(preferences, (state) => state[name]);
  return [value, (newValue) => preferences.setState({ [name]: newValue })];
}
