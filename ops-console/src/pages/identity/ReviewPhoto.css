.review-photo > button {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  width: 100%;
  height: clamp(200px, 100dvh - 480px, 380px);
  margin-bottom: 6px;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--color-surface-photo);
  color: var(--color-text-on-inverse-secondary);
  cursor: pointer;

  > svg {
    font-size: 28px;
  }

  > strong {
    color: var(--color-highlight);
  }

  > img {
    width: 100%;
    height: 100%;
    object-fit: contain;
    cursor: zoom-in;
  }
}

/* A square keeps its bounds when it rotates. */
.enlarged-photo {
  justify-self: center;
  width: min(100%, 100dvh - 220px);
  aspect-ratio: 1;
  object-fit: contain;
}
