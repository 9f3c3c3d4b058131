.ticket-messages {
  margin-block: 4px 8px;

  > li {
    padding: 10px 14px;
    border-radius: 14px;
  }

  > [data-author='system'] {
    background: var(--color-warning-tint);
  }

  > [data-author='driver'] {
    justify-self: start;
    max-width: 85%;
    border-bottom-left-radius: 4px;
    background: var(--color-background);
  }

  > [data-author='staff'] {
    justify-self: end;
    max-width: 85%;
    border-bottom-right-radius: 4px;
    background: var(--color-info-tint);
  }
}
