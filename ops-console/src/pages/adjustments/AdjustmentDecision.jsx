import { approveAdjustment, rejectAdjustment } from '../../api/adjustments';
import AlertBanner from '../../components/AlertBanner';
import FormDialogButton from '../../components/forms/FormDialogButton';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import { useSession } from '../../hooks/useSession';
import { formatCents } from '../../utils/numbers';
import { describeMovement } from './describeMovement';

export default function AdjustmentDecision({ adjustment }) {
  const { member } = useSession();
  const isRequester = adjustment.requesterId === member.id;
  const rejectionVerb = isRequester ? 'Retirar' : 'Recusar';

  return (
    <div className="row">
      {isRequester && <small>Outro administrador precisa aprovar.</small>}
      <ReasonDialogButton
        button={{ label: `${rejectionVerb}…`, variant: 'caution' }}
        title={`${rejectionVerb} ajuste`}
        description="Nenhum dinheiro se move, e o motorista não é avisado."
        submitLabel={`${rejectionVerb} ajuste`}
        successMessage="O ajuste saiu da fila."
        isDestructive
        onSubmit={(reason) => rejectAdjustment(adjustment.id, reason)}
      />
      {!isRequester && (
        <FormDialogButton
          button={{ label: 'Aprovar…', variant: 'primary' }}
          title={`Aprovar ajuste de ${formatCents(adjustment.amountCents)}`}
          description={`${describeMovement(adjustment)}. O lançamento é feito na hora, e o motorista é avisado.`}
          submitLabel="Aprovar e lançar"
          successMessage="Ajuste lançado."
          form={{ onSubmit: () => approveAdjustment(adjustment.id) }}
        >
          {adjustment.stationId && adjustment.direction === 'out' && (
            <AlertBanner tone="warning">
              Se faltar saldo, o Trecho adianta a diferença ao posto, e o motorista fica devendo.
            </AlertBanner>
          )}
        </FormDialogButton>
      )}
    </div>
  );
}
