.drop-area {
  padding-block: 24px;
  border: 1.5px dashed var(--color-input-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  &[data-dragging='true'] {
    border-color: var(--color-accent-pressed);
    background: var(--color-accent-tint);
  }
}
