import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { createQueryClient } from '../api/createQueryClient';
import ToastProvider from '../components/ToastProvider';
import { SessionContext } from '../hooks/useSession';
import ConsoleLayout from '../layout/ConsoleLayout';

const KEEP_ALIVE_INTERVAL_MS = 60_000;

/** The console of one member. Its cache is discarded with it, so the next member inherits none. */
export default function MemberConsole({ member, refreshSession, endSession }) {
  const [queryClient] = useState(() => createQueryClient({ onUnauthorised: refreshSession }));
  // Typing a long answer sends no request, and must still restart the server's idle timeout.
  const reportActivity = useThrottledCallback(() => refreshSession(), KEEP_ALIVE_INTERVAL_MS, {
    trailing: false,
  });

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={{ member, isAdmin: member.role === 'admin', endSession }}>
        <div onKeyDownCapture={reportActivity} onPointerDownCapture={reportActivity}>
          <ToastProvider>
            <ConsoleLayout />
          </ToastProvider>
        </div>
      </SessionContext>
    </QueryClientProvider>
  );
}
