.daily-chart {
  padding-top: 16px;
  border-top: 1px solid var(--color-divider);

  strong {
    font: var(--text-figure);
  }

  figcaption li {
    color: var(--color-text-secondary);
    font: var(--text-detail);

    &::before {
      content: '';
      display: inline-block;
      width: 10px;
      height: 10px;
      margin-right: 6px;
      border-radius: 3px;
      background: var(--series-color);
    }
  }
}
