import { randomBytes } from 'node:crypto';

import { number, object, string } from 'yup';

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

/** `prefix` is `E` for a transfer and `D` for a refund. */
export function generateEndToEndId(prefix) {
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

export function registerIncomingTransfers(sandbox) {
  sandbox.control.post('/incoming-pix', async (request, response) => {
    response.json(await sendIncomingPix(sandbox, request.body));
  });
}
