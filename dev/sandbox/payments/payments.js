import { setTimeout as delay } from 'node:timers/promises';

import { SandboxError } from '../errors.js';

export const PAYMENT_OUTCOMES = {
  completed: { label: 'Completed', finalStatus: 'completed' },
  rejected: { label: 'Rejected', finalStatus: 'rejected' },
  pending_then_completed: {
    label: 'Pending, then completed',
    finalStatus: 'completed',
    isDeferred: true,
  },
  pending_then_rejected: {
    label: 'Pending, then rejected',
    finalStatus: 'rejected',
    isDeferred: true,
  },
  reply_lost: { label: 'Paid, but the reply is lost', finalStatus: 'completed' },
};

const DEFAULT_REJECTION_REASON = 'A instituição de destino recusou o pagamento.';

export const getPayments = (sandbox) => sandbox.store.getCollection('payments');

const getHandler = (sandbox, payment) => sandbox.paymentHandlers.get(payment.instruction.kind);

/** Returns the fields of `payment` that the gateway reports to the server. */
export function getPaymentResult({ status, reason }) {
  return status === 'rejected' ? { status, reason } : { status };
}

async function finalisePayment(sandbox, payment) {
  const finalPayment = { ...payment, status: PAYMENT_OUTCOMES[payment.outcome].finalStatus };
  await Promise.all([
    getPayments(sandbox).set(payment.paymentId, finalPayment),
    getHandler(sandbox, payment)?.onFinalised?.(finalPayment),
  ]);
  return finalPayment;
}

/** Gives a pending payment its final status, and reports that status by webhook. */
export async function resolvePayment(sandbox, paymentId) {
  const stored = getPayments(sandbox).get(paymentId);
  if (!stored) throw new SandboxError(404, 'not_found', `no payment has paymentId ${paymentId}`);
  const payment = stored.status === 'pending' ? await finalisePayment(sandbox, stored) : stored;
  await sandbox.sendWebhook('payments', { paymentId, ...getPaymentResult(payment) });
  return payment;
}

/** Resolves the payment after `pendingPaymentSeconds`; 0 leaves it pending until told. */
export async function scheduleResolution(sandbox, paymentId) {
  const delayMs = sandbox.switches.get('pendingPaymentSeconds') * 1000;
  if (delayMs === 0) return;
  try {
    await delay(delayMs, undefined, { signal: sandbox.shutdownSignal });
    await resolvePayment(sandbox, paymentId);
  } catch (error) {
    if (sandbox.shutdownSignal.aborted) return;
    console.error(`Webhook for paymentId ${paymentId} was not delivered: ${error.message}`);
  }
}

/** Records a new payment. It is stored before the first `await`, so a parallel repeat finds it. */
export async function createPayment(sandbox, request) {
  const { outcome = sandbox.switches.get('paymentOutcome'), reason = DEFAULT_REJECTION_REASON } =
    getHandler(sandbox, request)?.selectOutcome?.(request) ?? {};
  const payment = { ...request, outcome, reason, receivedAt: new Date().toISOString() };
  if (!PAYMENT_OUTCOMES[outcome].isDeferred) return finalisePayment(sandbox, payment);

  scheduleResolution(sandbox, payment.paymentId);
  return getPayments(sandbox).set(payment.paymentId, { ...payment, status: 'pending' });
}
