.panel {
  padding: var(--card-padding);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
