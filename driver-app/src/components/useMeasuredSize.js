import { useState } from 'react';

/** Returns a view's size, null before its first layout, and the `onLayout` that measures it. */
export function useMeasuredSize() {
  const [size, setSize] = useState(null);
  return [size, (event) => setSize(event.nativeEvent.layout)];
}
