import { registerBanks } from './banks.js';
import { isChargePaid, markChargePaid, registerCharges } from './charges.js';
import { OUTCOMES_BY_KEY, registerDirectory } from './directory.js';
import { registerIncomingTransfers } from './incomingTransfers.js';
import { registerPageSections } from './pageSections.js';
import { listCodes } from './sampleCodes.js';

function selectOutcome(sandbox, { key, txid }) {
  return isChargePaid(sandbox, txid)
    ? { outcome: 'rejected', reason: 'Esta cobrança já foi paga.' }
    : { outcome: OUTCOMES_BY_KEY.get(key) };
}

export default function registerPix(sandbox) {
  registerBanks(sandbox);
  registerCharges(sandbox);
  registerDirectory(sandbox);
  registerIncomingTransfers(sandbox);
  registerPageSections(sandbox);

  sandbox.paymentHandlers.set('pix', {
    selectOutcome: ({ instruction }) => selectOutcome(sandbox, instruction),
    async onFinalised({ status, instruction }) {
      if (status === 'completed') await markChargePaid(sandbox, instruction.txid);
    },
  });
  sandbox.scannableSources.push(() => listCodes(sandbox).map((code) => ({ kind: 'pix', ...code })));
}
