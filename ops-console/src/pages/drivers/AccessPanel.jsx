import { endDriverSessions } from '../../api/drivers';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import Tag from '../../components/Tag';
import { formatDateTime } from '../../utils/dates';

function getPinTag({ isPinRecoveryRequired, pinLockedUntil }) {
  if (isPinRecoveryRequired) return { label: 'Precisa de recuperação', tone: 'danger' };
  if (pinLockedUntil)
    return { label: `Travada até ${formatDateTime(pinLockedUntil)}`, tone: 'warning' };
  return { label: 'Liberada', tone: 'success' };
}

export default function AccessPanel({ driver }) {
  const { accountId, sessionLastUsedAt, status } = driver;

  return (
    <Panel title="Acesso">
      <KeyValueList
        entries={{
          Senha: <Tag {...getPinTag(driver)} />,
          Sessão: sessionLastUsedAt ? `Usada em ${formatDateTime(sessionLastUsedAt)}` : 'Nenhuma',
        }}
      />
      {status !== 'closed' && (
        <ReasonDialogButton
          button={{ label: 'Encerrar sessões…' }}
          title="Encerrar sessões"
          description="A conta sai de todos os celulares, e um código de abastecimento ainda não usado é cancelado."
          submitLabel="Encerrar sessões"
          successMessage="Sessões encerradas."
          isDestructive
          onSubmit={(reason) => endDriverSessions(accountId, reason)}
        />
      )}
    </Panel>
  );
}
