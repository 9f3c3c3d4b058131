import { useEffect } from 'react';

let unsavedFormCount = 0;

export function hasUnsavedChanges() {
  return unsavedFormCount > 0;
}

/** While `isUnsaved`, leaving the page or signing out asks for confirmation. */
export function useUnsavedChanges(isUnsaved) {
  useEffect(() => {
    if (!isUnsaved) return;
    unsavedFormCount += 1;
    return () => {
      unsavedFormCount -= 1;
    };
  }, [isUnsaved]);
}
