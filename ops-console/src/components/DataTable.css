.data-table {
  position: relative;
  overflow: auto;

  table {
    width: 100%;
    border-collapse: collapse;
  }

  th,
  td {
    max-width: 420px;
    padding: 10px 12px;
    text-align: start;
  }

  th {
    white-space: nowrap;
  }

  td {
    border-top: 1px solid var(--color-border);
  }

  [data-align='end'] {
    font-variant-numeric: tabular-nums;
    text-align: end;
    white-space: nowrap;
  }

  tbody tr {
    position: relative;

    &:hover {
      background: var(--color-surface-hover);
    }
  }

  tfoot {
    background: var(--color-background);
    font-weight: 600;
  }

  &[data-dense='true'] {
    max-height: 440px;
    font-size: 0.875rem;

    :is(th, td) {
      padding: 8px;
    }

    thead,
    tfoot {
      position: sticky;
      z-index: 1;
      inset-block: 0;
    }

    thead {
      background: var(--color-surface);
    }
  }

  .action-row {
    flex-wrap: nowrap;
    gap: 8px;
  }
}

/* The link's hit area is its whole row. */
.row-link {
  color: inherit;
  text-decoration: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}
