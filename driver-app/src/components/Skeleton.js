import { View } from 'react-native';

import { radii } from '../theme/layout';
import { useSurfaceColors } from '../theme/surface';

/** One placeholder block. A SkeletonGroup around the blocks animates and labels them. */
export default function Skeleton({ width = '100%', height = 14, radius = radii.field, style }) {
  const backgroundColor = useSurfaceColors().surfaceMuted;
  return <View style={[{ width, height, borderRadius: radius, backgroundColor }, style]} />;
}
