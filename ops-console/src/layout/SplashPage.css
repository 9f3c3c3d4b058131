.splash-page {
  display: grid;
  place-content: center;
  justify-items: center;
  min-height: 100dvh;
}
