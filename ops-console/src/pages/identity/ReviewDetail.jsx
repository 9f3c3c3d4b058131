import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { buildReviewQuery } from '../../api/identityReviews';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import Panel from '../../components/Panel';
import QueryResult from '../../components/QueryResult';
import Tag from '../../components/Tag';
import { REVIEW_STATUS_TAGS } from '../../labels/accounts';
import ApplicantData from './ApplicantData';
import ReviewDecision from './ReviewDecision';
import ReviewPhoto from './ReviewPhoto';
import ReviewTags from './ReviewTags';

export default function ReviewDetail({ reviewId, onDecided }) {
  const query = useQuery(buildReviewQuery(reviewId));
  const [loadedPhotos, setLoadedPhotos] = useState([]);

  return (
    <Panel>
      <QueryResult query={query}>
        {(review) => (
          <>
            <div className="split-row">
              <div className="row">
                <h2>{review.driver.name}</h2>
                {review.status === 'pending' ? (
                  <ReviewTags review={review} />
                ) : (
                  <Tag {...REVIEW_STATUS_TAGS[review.status]} />
                )}
              </div>
              <div className="action-row">
                <Button variant="link" to={`/drivers/${review.driver.accountId}`}>
                  Ver conta
                </Button>
              </div>
            </div>
            <div className="field-row">
              {review.photos.map((photo) => (
                <ReviewPhoto
                  key={photo}
                  reviewId={reviewId}
                  photo={photo}
                  onLoad={() => setLoadedPhotos((photos) => [...photos, photo])}
                />
              ))}
            </div>
            <ApplicantData review={review} />
            {review.status === 'pending' ? (
              <ReviewDecision
                review={review}
                canApprove={review.photos.every((photo) => loadedPhotos.includes(photo))}
                onDecided={() => onDecided(review)}
              />
            ) : (
              <AlertBanner tone="info">
                Este pedido já saiu da fila.
                {review.rejectionReason && ` Motivo da recusa: ${review.rejectionReason}`}
              </AlertBanner>
            )}
          </>
        )}
      </QueryResult>
    </Panel>
  );
}
