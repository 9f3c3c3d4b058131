import { useBeforeUnload, useBlocker } from 'react-router';

import DiscardDialog from '../components/DiscardDialog';
import { hasUnsavedChanges } from '../hooks/useUnsavedChanges';

function shouldBlockNavigation({ currentLocation, nextLocation, historyAction }) {
  // A new filter keeps the page's forms, and the sign-out has already asked.
  const isFilterChange =
    currentLocation.pathname === nextLocation.pathname && historyAction !== 'POP';
  return hasUnsavedChanges() && !isFilterChange && !nextLocation.state?.isSignOut;
}

function confirmUnload(event) {
  if (hasUnsavedChanges()) event.preventDefault();
}

export default function UnsavedChangesGuard() {
  const blocker = useBlocker(shouldBlockNavigation);
  useBeforeUnload(confirmUnload);

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
