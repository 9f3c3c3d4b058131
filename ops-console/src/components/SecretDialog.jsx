import './SecretDialog.css';

import { Check, Copy } from 'lucide-react';
import { useState } from 'react';

import AlertBanner from './AlertBanner';
import Button from './Button';
import Dialog from './Dialog';

/** Shows a `secret` that the server returns once. Escape does not close it. */
export default function SecretDialog({ title, description, secret, onClose }) {
  const [copyStatus, setCopyStatus] = useState('idle');
  const isCopied = copyStatus === 'copied';

  async function copySecret() {
    try {
      await navigator.clipboard.writeText(secret);
      setCopyStatus('copied');
    } catch {
      setCopyStatus('failed');
    }
  }

  return (
    <Dialog title={title} description={description}>
      <div className="secret-value">
        <code>{secret}</code>
        <Button size="small" icon={isCopied ? Check : Copy} aria-live="polite" onClick={copySecret}>
          {isCopied ? 'Copiada' : 'Copiar'}
        </Button>
      </div>
      <AlertBanner tone="warning">
        {copyStatus === 'failed'
          ? 'O navegador não deixou copiar. Selecione o texto e copie pelo teclado.'
          : 'Copie agora: ela não aparece de novo.'}
      </AlertBanner>
      <div className="action-row">
        <Button variant="primary" onClick={onClose}>
          Já guardei
        </Button>
      </div>
    </Dialog>
  );
}
