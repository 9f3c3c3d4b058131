.secret-value {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px;
  border: var(--border);
  border-radius: var(--radius-control);
  background: var(--color-background);

  code {
    font-size: 1rem;
    user-select: all;
  }
}
