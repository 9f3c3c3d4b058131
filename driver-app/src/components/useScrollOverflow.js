import { useState } from 'react';

import { spacing } from '../theme/layout';
import { useMeasuredSize } from './useMeasuredSize';

// Hidden bottom padding does not count as overflow.
const OVERFLOW_TOLERANCE = spacing.md;

/** Returns whether a ScrollView's content is taller than the view, and the props that measure it. */
export function useScrollOverflow() {
  const [viewportSize, onLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight > (viewportSize?.height ?? Infinity) + OVERFLOW_TOLERANCE;
  const onContentSizeChange = (_width, height) => setContentHeight(height);
  return [isOverflowing, { onLayout, onContentSizeChange }];
}
