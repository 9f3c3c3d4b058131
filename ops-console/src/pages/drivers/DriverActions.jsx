import { blockAccount, unblockAccount } from '../../api/drivers';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import { useSession } from '../../hooks/useSession';
import NewAdjustmentButton from '../adjustments/NewAdjustmentButton';

export default function DriverActions({ driver: { accountId, name, status } }) {
  const { isAdmin } = useSession();

  return (
    <>
      {isAdmin && <NewAdjustmentButton accountId={accountId} driverName={name} />}
      {status === 'active' && (
        <ReasonDialogButton
          button={{ label: 'Bloquear…', variant: 'caution' }}
          title="Bloquear conta"
          description={`${name} fica sem pagar, abastecer e sacar, e recebe um aviso que não traz o motivo.`}
          submitLabel="Bloquear conta"
          successMessage="Conta bloqueada."
          isDestructive
          onSubmit={(reason) => blockAccount(accountId, reason)}
        />
      )}
      {status === 'blocked' && (
        <ReasonDialogButton
          button={{ label: 'Desbloquear…', variant: 'primary' }}
          title="Desbloquear conta"
          description={`${name} volta a usar a conta na hora e recebe um aviso.`}
          submitLabel="Desbloquear conta"
          successMessage="Conta desbloqueada."
          onSubmit={(reason) => unblockAccount(accountId, reason)}
        />
      )}
    </>
  );
}
