.import-progress {
  width: 360px;
  height: 10px;
  overflow: hidden;
  border: 0;
  border-radius: 5px;
  background: var(--color-surface-muted);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    background: var(--color-accent);
    transition: inline-size 200ms;
  }

  &::-moz-progress-bar {
    background: var(--color-accent);
  }
}
