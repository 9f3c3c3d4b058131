.adjustment-list {
  > li + li {
    margin-top: var(--gap-section);
    padding-top: var(--gap-section);
    border-top: var(--border);
  }

  .signed-amount {
    font: var(--text-figure);
  }
}
