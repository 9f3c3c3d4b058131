.page-header > .split-row {
  min-height: var(--control-height);
}
