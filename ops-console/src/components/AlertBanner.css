.alert-banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid color-mix(in srgb, var(--tone-text) 14%, transparent);
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone-text);

  > svg {
    margin-top: 1px;
  }

  > div {
    flex: 1;
    min-width: 0;
  }

  > .button {
    align-self: center;
  }
}
