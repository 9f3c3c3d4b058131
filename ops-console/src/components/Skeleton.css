.skeleton {
  display: grid;
  gap: var(--gap);
  animation: pulse-skeleton 900ms ease-in-out infinite alternate;

  &[data-shape='rows'] > span {
    display: flex;
    justify-content: space-between;
    padding-block: 14px 24px;
    border-bottom: 1px solid var(--color-divider);

    &:last-child {
      border: 0;
    }

    &::before,
    &::after {
      content: '';
      width: 14%;
      height: 16px;
      border-radius: 8px;
      background: var(--color-surface-muted);
    }

    &::before {
      width: 42%;
    }

    &:nth-child(even)::before {
      width: 30%;
    }
  }

  &:not([data-shape='rows']) > span {
    height: 82px;
    border-radius: var(--radius-card);
    background: var(--color-surface-muted);
  }

  &[data-shape='blocks'] {
    grid-auto-flow: column;

    > span {
      height: 260px;
    }
  }
}

@keyframes pulse-skeleton {
  to {
    opacity: 0.5;
  }
}
