.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 48px 16px;
  text-align: center;

  > p {
    max-width: 52ch;
    overflow-wrap: anywhere;
    text-wrap: balance;
  }

  > .row {
    margin-top: var(--gap);
  }
}

.empty-state-icon {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 10px;
  border-radius: 50%;
  background: var(--tone-tint);
  color: var(--tone-text);
  font-size: 22px;
}
