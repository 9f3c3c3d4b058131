.brand {
  display: flex;
  align-items: center;
  gap: 10px;

  strong {
    font: var(--text-heading);
  }
}
