import { useQuery } from '@tanstack/react-query';
import { Lock } from 'lucide-react';
import { useState } from 'react';

import { buildMembersQuery } from '../../api/members';
import DataTable from '../../components/DataTable';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import QueryResult from '../../components/QueryResult';
import SecretDialog from '../../components/SecretDialog';
import Tag from '../../components/Tag';
import { useSession } from '../../hooks/useSession';
import { ROLE_LABELS } from '../../labels/accounts';
import { formatDateTime } from '../../utils/dates';
import MemberActions from './MemberActions';
import NewMemberButton from './NewMemberButton';

function getAccessTag({ isActive, hasTemporaryPassword }) {
  if (!isActive) return { label: 'Desativado', tone: 'neutral' };
  if (hasTemporaryPassword) return { label: 'Senha temporária', tone: 'warning' };
  return { label: 'Ativo', tone: 'success' };
}

const DATA_COLUMNS = [
  {
    header: 'Pessoa',
    renderCell: (member) => (
      <>
        <strong>{member.name}</strong>
        <small>{member.email}</small>
      </>
    ),
  },
  { header: 'Papel', renderCell: (member) => ROLE_LABELS[member.role] },
  {
    header: 'Última entrada',
    renderCell: ({ lastSignedInAt }) => (lastSignedInAt ? formatDateTime(lastSignedInAt) : 'Nunca'),
  },
  { header: 'Acesso', renderCell: (member) => <Tag {...getAccessTag(member)} /> },
];

export default function StaffPage() {
  const { member: currentMember, isAdmin } = useSession();
  const query = useQuery({ ...buildMembersQuery(), enabled: isAdmin });
  const [issuedPassword, setIssuedPassword] = useState(null);

  if (!isAdmin) {
    return (
      <Page title="Equipe">
        <Panel>
          <EmptyState
            icon={Lock}
            tone="neutral"
            title="Só para administradores"
            description="Para incluir alguém ou mudar um acesso, fale com um administrador."
          />
        </Panel>
      </Page>
    );
  }

  const actionColumn = {
    header: 'Ações',
    align: 'end',
    renderCell: (member) =>
      member.id === currentMember.id ? (
        <small>Você</small>
      ) : (
        <MemberActions member={member} onPasswordIssued={setIssuedPassword} />
      ),
  };

  return (
    <Page title="Equipe" actions={<NewMemberButton onPasswordIssued={setIssuedPassword} />}>
      <Panel>
        <QueryResult query={query}>
          {({ items }) => (
            <DataTable label="Equipe" columns={[...DATA_COLUMNS, actionColumn]} rows={items} />
          )}
        </QueryResult>
      </Panel>
      {issuedPassword && (
        <SecretDialog
          title="Senha temporária"
          description={`Entregue-a a ${issuedPassword.member.name}, que cria a própria senha ao entrar.`}
          secret={issuedPassword.temporaryPassword}
          onClose={() => setIssuedPassword(null)}
        />
      )}
    </Page>
  );
}
