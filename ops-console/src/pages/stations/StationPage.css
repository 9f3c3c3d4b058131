.station-tabs {
  display: flex;
  flex-wrap: wrap;
  box-shadow: inset 0 -1px var(--color-border);

  a {
    padding: 8px 16px 10px;
    border-bottom: 3px solid transparent;
    color: var(--color-text-secondary);
    text-decoration: none;

    &:hover {
      color: var(--color-text);
    }

    &[aria-current] {
      border-color: var(--color-accent-pressed);
      color: var(--color-text);
    }
  }
}
