import { createContext, useContext } from 'react';

import { colors } from './colors';

/** True inside a dark surface. */
export const InverseSurfaceContext = createContext(false);

const inverseColors = {
  ...colors,
  surface: colors.surfaceInverse,
  surfaceMuted: colors.surfaceInverseRaised,
  border: colors.borderOnInverse,
  text: colors.textOnInverse,
  textSecondary: colors.textOnInverseSecondary,
  textDisabled: colors.textOnInverseDisabled,
  accentText: colors.textOnInverseHighlight,
  accentDisabled: colors.surfaceInverseRaised,
};

/** Returns `colors`, with the neutral tokens replaced inside a dark surface. */
export function useSurfaceColors() {
  return useContext(InverseSurfaceContext) ? inverseColors : colors;
}
