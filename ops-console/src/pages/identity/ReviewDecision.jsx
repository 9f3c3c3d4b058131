import { useMutation, useQueryClient } from '@tanstack/react-query';

import { approveReview, rejectReview } from '../../api/identityReviews';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import ReasonDialogButton from '../../components/forms/ReasonDialogButton';
import { useToast } from '../../hooks/useToast';
import RejectionFields from './RejectionFields';

export default function ReviewDecision({ review, canApprove, onDecided }) {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const subject = review.kind === 'application' ? 'conta' : 'recuperação';
  const approval = useMutation({
    mutationFn: () => approveReview(review.id),
    onSuccess() {
      showToast(`Você aprovou a ${subject} de ${review.driver.name}.`);
      onDecided();
    },
    onError(error) {
      if (error.code !== 'review_already_decided') return;
      showToast(error.title, 'danger');
      queryClient.invalidateQueries();
    },
  });

  // The second click of a double click would approve the next review, which opens in this position.
  const submitApproval = (event) => event.detail < 2 && approval.mutate();

  return (
    <>
      <ErrorBanner error={approval.error} />
      <div className="split-row">
        <small>Cada foto aberta e cada decisão ficam na auditoria.</small>
        <div className="action-row">
          <ReasonDialogButton
            button={{ label: 'Recusar…', variant: 'caution' }}
            title={`Recusar ${subject}`}
            description={`${review.driver.name} lê o motivo no aplicativo e pode enviar de novo.`}
            submitLabel={`Recusar ${subject}`}
            successMessage={`Você recusou a ${subject} de ${review.driver.name}.`}
            isDestructive
            onSubmit={(reason) => rejectReview(review.id, reason)}
            onSuccess={onDecided}
          >
            <RejectionFields kind={review.kind} />
          </ReasonDialogButton>
          <Button
            variant="primary"
            isDisabled={!canApprove}
            isPending={approval.isPending}
            onClick={submitApproval}
          >
            Aprovar {subject}
          </Button>
        </div>
      </div>
    </>
  );
}
