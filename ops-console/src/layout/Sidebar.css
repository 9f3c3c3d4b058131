.sidebar {
  border-bottom: var(--border);
  background: var(--color-surface);

  .brand {
    padding-inline: 8px;
  }
}

.sidebar-content {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 22px 16px 16px;
}

.sidebar-section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px;

  > p {
    min-width: 76px;
    padding: 6px 10px;
    overflow-wrap: anywhere;
  }

  > :is(a, .button) {
    display: flex;
    align-items: center;
    justify-content: start;
    gap: 10px;
    min-height: 40px;
    padding-inline: 10px;
    border: 0;
    border-radius: 10px;
    color: inherit;
    font-weight: 500;
    text-decoration: none;

    &:hover {
      background: var(--color-background);
    }

    &[aria-current] {
      background: var(--color-accent);
      font-weight: 700;
    }

    > span {
      margin-left: auto;
    }
  }
}

@media (width >= 860px) {
  .sidebar {
    border-right: var(--border);
    border-bottom: 0;

    nav {
      flex: 1;
    }
  }

  .sidebar-content {
    position: sticky;
    top: 0;
    height: 100dvh;
    overflow-y: auto;
  }

  .sidebar-section {
    display: grid;
    padding-block: 6px;
  }
}
