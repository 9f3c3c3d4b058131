.timeline > li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--gap);
  padding-block: 10px;

  & + li {
    border-top: 1px solid var(--color-divider);
  }

  > :last-child {
    text-align: end;
  }
}

.timeline-icon {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: var(--radius-control);
  background: var(--tone-tint);
  color: var(--tone-text);
}
