.filterable-cell {
  display: flex;
  align-items: center;
  gap: 2px;
  min-width: 180px;

  > .button {
    --button-fill: transparent;
    flex: none;
    color: var(--color-input-border);
    font-size: 0.8125rem;
  }
}
