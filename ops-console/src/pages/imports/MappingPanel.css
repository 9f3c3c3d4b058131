.import-mapping {
  --control-height: var(--control-height-small);

  .data-table {
    table {
      table-layout: fixed;
    }

    td {
      padding-block: 5px;
    }
  }
}
