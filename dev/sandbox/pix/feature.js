import { registerIncomingTransfers } from './incomingTransfers.js';

export default function registerPix(sandbox) {
  registerIncomingTransfers(sandbox);
}
