import { KeyRound } from 'lucide-react';
import { useState } from 'react';

import { issueApiKey } from '../../api/stations';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { useSession } from '../../hooks/useSession';
import { formatDateTime } from '../../utils/dates';
import ApiKeyDialog from './ApiKeyDialog';

export default function ConnectionPanel({ station }) {
  const { isAdmin } = useSession();
  const [apiKey, setApiKey] = useState(null);
  const { apiKeyCreatedAt, isOnline, lastPolledAt } = station;
  const hasKey = Boolean(apiKeyCreatedAt);
  const actionLabel = hasKey ? 'Trocar chave' : 'Gerar chave';

  return (
    <Panel title="Sistema do posto">
      <KeyValueList
        entries={{
          Conexão: isOnline ? (
            <Tag tone="success" label="Conectado" />
          ) : (
            <Tag tone="danger" label="Sem conexão" />
          ),
          'Último contato': lastPolledAt ? formatDateTime(lastPolledAt) : 'Nunca',
          'Chave de acesso': hasKey ? `Gerada em ${formatDateTime(apiKeyCreatedAt)}` : 'Nenhuma',
        }}
      />
      <small>
        Depois de 2 minutos sem contato, o posto não libera bombas. Só administradores geram chaves.
      </small>
      {isAdmin && (
        <div className="row">
          <ReasonDialogButton
            button={{ label: `${actionLabel}…`, icon: KeyRound }}
            title={`${actionLabel} de acesso`}
            description={
              hasKey
                ? 'A chave atual para de funcionar na hora. O posto fica sem conexão até usar a nova.'
                : 'O sistema do posto usa esta chave para receber os pedidos.'
            }
            submitLabel={actionLabel}
            isDestructive={hasKey}
            onSubmit={(reason) => issueApiKey(station.id, reason)}
            onSuccess={(response) => setApiKey(response.apiKey)}
          />
        </div>
      )}
      {apiKey && <ApiKeyDialog apiKey={apiKey} onClose={() => setApiKey(null)} />}
    </Panel>
  );
}
