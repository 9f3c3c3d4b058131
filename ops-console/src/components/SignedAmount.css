.signed-amount {
  white-space: nowrap;

  &[data-credit='true'] {
    color: var(--color-success);
  }
}
