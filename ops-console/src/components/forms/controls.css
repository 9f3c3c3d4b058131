.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--color-danger);
  font: var(--text-detail);
  font-weight: 600;
}

/* The box around an input and its prefix or icon. */
.control {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);

  &:focus-within {
    outline: 2px solid var(--color-accent-pressed);
    outline-offset: -1px;
  }

  &:has([aria-invalid='true']) {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }

  > :is(input, select, textarea) {
    width: 100%;
    min-width: 0;
    min-height: calc(var(--control-height) - 2px);
    padding: 0 12px;
    border: 0;
    border-radius: inherit;
    outline: 0;
    background: var(--color-surface);
    text-overflow: ellipsis;
  }

  > textarea {
    min-height: 92px;
    max-height: 320px;
    padding-block: 10px;
    resize: vertical;
    field-sizing: content;
  }

  > :is(span, svg):first-child {
    z-index: 1;
    margin-inline: 12px -4px;
    color: var(--color-text-secondary);
  }

  ::placeholder {
    color: var(--color-text-secondary);
  }

  > .code-input {
    font: 500 1.5rem var(--font-code);
    letter-spacing: 0.4em;
    text-align: center;
  }
}

.search-control {
  width: min(100%, 400px);
}

.select-control {
  > select {
    padding-right: 36px;
    appearance: none;
    cursor: pointer;
  }

  > svg {
    position: absolute;
    right: 10px;
    pointer-events: none;
  }
}

.choice {
  display: flex;
  align-items: baseline;
  gap: 8px;
  padding: 10px 12px;
  border: var(--border);
  border-radius: var(--radius-control);
  cursor: pointer;

  &:has(:checked) {
    border-color: var(--color-accent-pressed);
    background: var(--color-accent-tint);
  }

  > input {
    flex: none;
    margin: 0;
    translate: 0 1px;
  }
}

.choice-group > legend {
  margin-bottom: 6px;
}
