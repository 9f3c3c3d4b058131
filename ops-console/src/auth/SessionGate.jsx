import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Activity, useState } from 'react';
import { useNavigate } from 'react-router';

import { createQueryClient } from '../api/createQueryClient';
import { findCurrentMember, signOut } from '../api/session';
import SplashPage from '../layout/SplashPage';
import MemberConsole from './MemberConsole';
import NewPasswordPage from './NewPasswordPage';
import SignInPage from './SignInPage';

const SESSION_QUERY = { queryKey: ['session'], queryFn: findCurrentMember };

/**
 * Shows the sign-in or the console. When a session ends by itself, the console is hidden with its
 * state, so the same member finds every open form again after signing in.
 */
export default function SessionGate() {
  const navigate = useNavigate();
  const [sessionClient] = useState(createQueryClient);
  const { data: member, error, refetch } = useQuery(SESSION_QUERY, sessionClient);
  const [lastMember, setLastMember] = useState(null);
  const isUnlocked = Boolean(member) && !member.hasTemporaryPassword;
  if (isUnlocked && member !== lastMember) setLastMember(member);

  async function endSession() {
    await signOut();
    await sessionClient.cancelQueries();
    sessionClient.setQueryData(SESSION_QUERY.queryKey, null);
    setLastMember(null);
    navigate('/', { state: { isSignOut: true } });
  }

  if (member === undefined) return <SplashPage error={error} onRetry={refetch} />;

  return (
    <QueryClientProvider client={sessionClient}>
      {!member && <SignInPage key={lastMember?.email} expiredEmail={lastMember?.email} />}
      {member?.hasTemporaryPassword && <NewPasswordPage />}
      {lastMember && (
        <Activity key={lastMember.id} mode={isUnlocked ? 'visible' : 'hidden'}>
          <MemberConsole member={lastMember} refreshSession={refetch} endSession={endSession} />
        </Activity>
      )}
    </QueryClientProvider>
  );
}
