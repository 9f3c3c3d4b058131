.dialog {
  width: 540px;
  padding: 28px;
  border: 0;
  border-radius: var(--radius-dialog);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  color: inherit;
  overscroll-behavior: contain;
  animation: open-dialog 160ms ease-out;

  &[data-wide='true'] {
    width: 760px;
  }

  &::backdrop {
    background: var(--color-backdrop);
  }

  > h2 {
    font: var(--text-figure);
  }

  > p {
    margin-block: 6px var(--gap-section);
  }
}

@keyframes open-dialog {
  from {
    opacity: 0;
    translate: 0 10px;
  }
}
