import './ReviewPhoto.css';

import { ImageOff, RotateCw } from 'lucide-react';
import { useState } from 'react';

import { getPhotoUrl } from '../../api/identityReviews';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import { PHOTO_LABELS } from '../../labels/fields';

export default function ReviewPhoto({ reviewId, photo, onLoad }) {
  const [hasFailed, setHasFailed] = useState(false);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const label = PHOTO_LABELS[photo];
  const url = getPhotoUrl(reviewId, photo);

  return (
    <figure className="review-photo">
      {hasFailed ? (
        <button type="button" onClick={() => setHasFailed(false)}>
          <ImageOff />A foto não carregou.<strong>Tentar de novo</strong>
        </button>
      ) : (
        <button type="button" aria-label={`Ampliar: ${label}`} onClick={() => setIsEnlarged(true)}>
          <img src={url} alt="" onLoad={onLoad} onError={() => setHasFailed(true)} />
        </button>
      )}
      <figcaption>
        <small>{label}</small>
      </figcaption>
      {isEnlarged && (
        <Dialog title={label} isWide onClose={() => setIsEnlarged(false)}>
          <img
            className="enlarged-photo"
            src={url}
            alt={label}
            style={{ rotate: `${rotationDegrees}deg` }}
          />
          <div className="action-row">
            <Button icon={RotateCw} onClick={() => setRotationDegrees(rotationDegrees + 90)}>
              Girar
            </Button>
            <Button onClick={() => setIsEnlarged(false)}>Fechar</Button>
          </div>
        </Dialog>
      )}
    </figure>
  );
}
