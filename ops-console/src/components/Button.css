.button {
  --button-fill: var(--color-surface);
  --button-hover-fill: var(--color-background);
  --button-pressed-fill: var(--color-surface-muted);
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 18px;
  border: var(--border);
  border-radius: var(--radius-control);
  background: var(--button-fill);
  color: var(--color-text);
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition: background-color 120ms;

  &:hover {
    background: var(--button-hover-fill);
  }

  &:active {
    background: var(--button-pressed-fill);
  }

  &[data-size='small'] {
    min-height: var(--control-height-small);
    padding-inline: 12px;
    border-radius: 10px;
    font-size: 0.875rem;
    font-weight: 600;
  }

  &[data-size='icon'] {
    width: var(--control-height-small);
    min-height: var(--control-height-small);
    padding: 0;
    border: 0;
  }

  &[data-variant='primary'] {
    --button-fill: var(--color-accent);
    --button-hover-fill: var(--color-accent-hover);
    --button-pressed-fill: var(--color-accent-pressed);
    border-color: transparent;
  }

  &[data-variant='caution'] {
    --button-hover-fill: var(--color-danger-tint);
    color: var(--color-danger);
  }

  &[data-variant='danger'] {
    --button-fill: var(--color-danger);
    --button-hover-fill: var(--color-danger-pressed);
    --button-pressed-fill: var(--color-danger-pressed);
    border-color: transparent;
    color: var(--color-text-on-inverse);
  }

  &[data-variant='link'] {
    gap: 6px;
    min-height: 24px;
    padding: 0;
    border: 0;
    border-radius: 4px;
    background: none;
    color: var(--color-accent-text);
    font-weight: 600;
    text-align: start;
    white-space: normal;

    &:hover {
      text-decoration: underline;
    }
  }

  &[aria-disabled='true'][aria-busy='false'] {
    opacity: 0.45;
    cursor: not-allowed;
  }

  &[aria-busy='true'] {
    cursor: progress;

    svg {
      animation: rotate-spinner 900ms linear infinite;
    }
  }
}

@keyframes rotate-spinner {
  to {
    rotate: 1turn;
  }
}
