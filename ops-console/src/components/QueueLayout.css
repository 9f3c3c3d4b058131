.queue-layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--gap-section);
}

/* The padding leaves room for an item's focus ring inside the scroll area. */
.queue-list {
  max-height: 40dvh;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.queue-item {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: baseline;
  gap: 6px var(--gap);
  padding: 14px;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: inherit;
  text-decoration: none;

  &:hover {
    border-color: var(--color-input-border);
  }

  &[aria-current] {
    border-color: var(--color-accent-pressed);
    background: var(--color-accent-tint);
    box-shadow: inset 0 0 0 1px var(--color-accent-pressed);

    .tag {
      background: var(--color-surface);
    }
  }

  > strong {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  > .row {
    grid-column: 1 / -1;
    gap: 6px;
  }
}

@media (width >= 1100px) {
  .queue-layout {
    grid-template-columns: 310px minmax(0, 1fr);
  }

  .queue-list {
    position: sticky;
    top: 16px;
    max-height: calc(100dvh - 110px);
  }
}
