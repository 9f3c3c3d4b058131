import { randomBytes } from 'node:crypto';

import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import { number, object, string } from 'yup';

import { SandboxError } from '../errors.js';
import { getRegisteredKeys } from './directory.js';

const PAYER_ISPB = '99999002';

const transferSchema = object({
  cpf: string().required(),
  amountCents: number().integer().required(),
  endToEndId: string().default(() => generateEndToEndId('E')),
  payerName: string().default('Transportadora Rota Norte Ltda'),
  payerDocument: string().default('11222333000181'),
  payerInstitution: string().default('Banco Ipê'),
  message: string(),
});
const codePaymentSchema = object({ brCode: string().trim().required(), amountCents: number() });
const refundSchema = object({
  originalEndToEndId: string().required(),
  amountCents: number().integer().required(),
  endToEndId: string().default(() => generateEndToEndId('D')),
  message: string(),
});

/** `prefix` is `E` for a transfer and `D` for a refund. */
function generateEndToEndId(prefix) {
  const time = new Date().toISOString().replace(/\D/g, '').slice(0, 12);
  return `${prefix}${PAYER_ISPB}${time}${randomBytes(6).toString('hex').slice(1)}`;
}

export async function sendIncomingPix({ sendWebhook }, options) {
  const transfer = await transferSchema.validate(options);
  const { endToEndId, amountCents, message } = transfer;
  const decision = await sendWebhook('pix', {
    endToEndId,
    amountCents,
    message,
    recipientCpf: transfer.cpf.replace(/\D/g, ''),
    payer: {
      name: transfer.payerName,
      document: transfer.payerDocument,
      institution: transfer.payerInstitution,
    },
  });
  return { ...decision, endToEndId };
}

/** Pays a driver's code as another bank would, with a parser that is not Trecho's. */
function payReceiveCode(sandbox, { brCode, amountCents }) {
  const code = getPixPayloadInfo(brCode);
  const entry = getRegisteredKeys(sandbox).get(code?.key);
  if (!entry) {
    throw new SandboxError(422, 'unknown_code', "brCode is not a valid code for a driver's key");
  }
  return sendIncomingPix(sandbox, {
    cpf: entry.account.document,
    amountCents: code.amount ? Math.round(code.amount * 100) : amountCents,
  });
}

export function registerIncomingTransfers(sandbox) {
  const { control, sendWebhook } = sandbox;

  control.post('/incoming-pix', async (request, response) => {
    response.json(await sendIncomingPix(sandbox, request.body));
  });

  control.post('/incoming-pix/code', async (request, response) => {
    response.json(await payReceiveCode(sandbox, await codePaymentSchema.validate(request.body)));
  });

  control.post('/pix-refunds', async (request, response) => {
    response.json(await sendWebhook('pix-refunds', await refundSchema.validate(request.body)));
  });
}
