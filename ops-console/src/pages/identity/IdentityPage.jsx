import { IdCard } from 'lucide-react';
import { useLocation, useNavigate, useParams } from 'react-router';

import { POLL_INTERVAL_MS } from '../../api/createQueryClient';
import { buildReviewsQuery } from '../../api/identityReviews';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import QueueLayout from '../../components/QueueLayout';
import Tag from '../../components/Tag';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQueueCounts } from '../../hooks/useQueueCounts';
import { formatInteger } from '../../utils/numbers';
import ReviewDetail from './ReviewDetail';
import ReviewTags from './ReviewTags';

export default function IdentityPage() {
  const { reviewId } = useParams();
  const { search, state } = useLocation();
  const navigate = useNavigate();
  const { identityReviewCount } = useQueueCounts();
  const list = usePagedQuery(buildReviewsQuery, {}, { refetchInterval: POLL_INTERVAL_MS });

  function openNextReview(decidedReview) {
    const nextReview = list.query.data?.items.find(
      ({ createdAt }) => new Date(createdAt) > new Date(decidedReview.createdAt),
    );
    if (nextReview) navigate(`/identity/${nextReview.id}${search}`, { state });
    else navigate('/identity');
  }

  return (
    <Page
      title="Identidade"
      tags={
        identityReviewCount > 0 && (
          <Tag tone="warning" label={`${formatInteger(identityReviewCount)} aguardando`} />
        )
      }
    >
      <QueueLayout
        label="Pedidos aguardando análise"
        list={list}
        basePath="/identity"
        selectedId={reviewId}
        getItemName={(review) => review.name}
        renderItemTags={(review) => <ReviewTags review={review} />}
        emptyState={
          <EmptyState
            icon={IdCard}
            tone="success"
            title="Fila em dia"
            description="Aberturas de conta e recuperações de senha aparecem aqui assim que chegam."
          />
        }
      >
        <ReviewDetail reviewId={reviewId} onDecided={openNextReview} />
      </QueueLayout>
    </Page>
  );
}
