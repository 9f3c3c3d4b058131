.key-value-list {
  > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: 24px;
    padding-block: 9px;
  }

  > div + div {
    border-top: 1px dashed var(--color-border);
  }

  dt {
    flex: none;
    color: var(--color-text-secondary);
  }

  dd {
    min-width: 0;
    font-weight: 600;
    text-align: end;
  }
}

.key-value-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  column-gap: 40px;
}
