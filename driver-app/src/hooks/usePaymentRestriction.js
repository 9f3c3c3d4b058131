import { formatTime } from '../utils/dates';
import { useAccount } from './useAccount';
import { useReadOnlyCause } from './useReadOnlyCause';
import { useServerTime } from './useServerTime';

/**
 * Why an action is unavailable. The server enforces each of these; the app only explains them.
 *
 * @typedef {{ cause: string, title: string, message: string }} Restriction
 */

const MINUTE_MS = 60_000;

export const READ_ONLY_RESTRICTIONS = {
  offline: {
    cause: 'offline',
    title: 'Sem internet.',
    message: 'Dá para consultar. Para pagar, aguarde o sinal voltar.',
  },
  server_error: {
    cause: 'server_error',
    title: 'Estamos fora do ar.',
    message: 'Dá para consultar. Para pagar, aguarde alguns instantes.',
  },
};

const ACCOUNT_RESTRICTIONS = {
  blocked: {
    cause: 'blocked',
    title: 'Conta bloqueada.',
    message: 'Os pagamentos estão suspensos. Seu saldo continua guardado.',
  },
  pending_review: {
    cause: 'pending_review',
    title: 'Conta em análise.',
    message: 'Pix, pagamentos e cartão ficam liberados assim que ela for aprovada.',
  },
  rejected: {
    cause: 'rejected',
    title: 'Cadastro não aprovado.',
    message: 'Veja o motivo e envie de novo para liberar a conta.',
  },
};

export const PIN_RECOVERY_RESTRICTION = {
  cause: 'pin_locked',
  title: 'Senha bloqueada.',
  message: 'Foram muitas tentativas erradas. Crie uma senha nova para continuar.',
};

export function buildPinLockRestriction(lockedUntil) {
  // Rounded up, so that the lock has ended at the minute shown.
  const retryAt = Math.ceil(Date.parse(lockedUntil) / MINUTE_MS) * MINUTE_MS;
  return {
    cause: 'pin_locked',
    title: 'Senha bloqueada por 30 minutos.',
    message: `Foram 5 tentativas erradas. Tente de novo às ${formatTime(retryAt)} (Brasília).`,
  };
}

/** @returns {Restriction | null} Why the PIN cannot be used now. */
export function usePinRestriction() {
  const account = useAccount();
  const readOnlyCause = useReadOnlyCause();
  const serverTime = useServerTime();

  if (readOnlyCause) {
    return READ_ONLY_RESTRICTIONS[readOnlyCause];
  }
  if (account?.isPinRecoveryRequired) {
    return PIN_RECOVERY_RESTRICTION;
  }
  const isPinLocked = account?.pinLockedUntil && Date.parse(account.pinLockedUntil) > serverTime;
  return isPinLocked ? buildPinLockRestriction(account.pinLockedUntil) : null;
}

/** @returns {Restriction | null} Why no payment can start now. */
export function usePaymentRestriction() {
  const account = useAccount();
  const pinRestriction = usePinRestriction();
  return (
    ACCOUNT_RESTRICTIONS[account?.status] ??
    ACCOUNT_RESTRICTIONS[account?.kycStatus] ??
    pinRestriction
  );
}
