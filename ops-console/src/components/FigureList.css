.figure-list {
  display: flex;
  flex-wrap: wrap;
  gap: var(--gap);

  > div {
    flex: 1 1 140px;
    padding: 16px var(--card-padding);
    border: var(--border);
    border-radius: var(--radius-card);
    background: var(--color-surface);
  }

  dd {
    font: var(--text-title);
    white-space: nowrap;
  }
}
