.auth-layout {
  --control-height: 50px;
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
  padding: 16px;

  > header {
    --color-text-secondary: var(--color-text-on-inverse-secondary);
    padding: 32px;
    border-radius: 26px;
    background: var(--color-sky);
    color: var(--color-text-on-inverse);
  }

  > main {
    place-self: center;
    width: min(100%, 380px);
    padding-block: 32px;
  }

  @media (width >= 860px) {
    grid-template: 1fr / 1fr 1fr;

    > header {
      background: var(--color-sky) url('../assets/road-scene.svg') bottom / 100% auto no-repeat;
    }
  }
}
