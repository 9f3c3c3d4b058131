.segmented-control {
  display: flex;
  flex-wrap: wrap;
  width: fit-content;
  padding: 4px;
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);

  button {
    min-height: var(--control-height-small);
    padding-inline: 12px;
    border: 0;
    border-radius: 9px;
    background: none;
    color: var(--color-text-secondary);
    font-size: 0.875rem;
    font-weight: 600;
    cursor: pointer;

    &:hover {
      color: var(--color-text);
    }

    &[aria-pressed='true'] {
      background: var(--color-surface);
      box-shadow: 0 1px 2px rgb(26 28 32 / 14%);
      color: var(--color-text);
    }
  }
}
