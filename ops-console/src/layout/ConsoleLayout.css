.console-layout {
  min-height: 100dvh;

  > main {
    width: 100%;
    max-width: 1480px;
    margin-inline: auto;
    padding: 20px 16px 48px;

    &[aria-busy='true'] {
      opacity: 0.5;
      transition: opacity 150ms 150ms;
    }
  }

  @media screen and (width >= 860px) {
    display: grid;
    grid-template-columns: 248px minmax(0, 1fr);

    > main {
      padding: 26px 28px 48px;
    }
  }

  @media print {
    min-height: 0;

    > main {
      padding: 0;
    }
  }
}

.skip-control {
  position: fixed;
  z-index: 2;
  top: 22px;
  left: 16px;

  &:not(:focus-within) {
    clip-path: inset(50%);
  }
}
