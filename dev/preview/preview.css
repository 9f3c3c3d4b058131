body {
  background: #d9d5ca;
}

/* A phone-sized column. React Native Web renders each modal into a further child of the body. */
#root,
[aria-modal='true'] {
  margin-inline: auto;
  max-width: var(--app-max-width);
  outline: none;
}

.scanner-picker {
  background: white;
  border-radius: 12px;
  box-shadow: 0 4px 24px rgb(0 0 0 / 30%);
  display: grid;
  font: 14px system-ui;
  gap: 8px;
  max-height: 45vh;
  overflow: auto;
  padding: 12px;
  position: fixed;
  right: 12px;
  top: 72px;
  width: 260px;
}

.scanner-picker section {
  display: grid;
  gap: 4px;
}

.scanner-picker small {
  color: #5b606c;
}

.scanner-picker :is(button, input) {
  border: 1px solid #d9d5ca;
  border-radius: 8px;
  font: inherit;
  padding: 8px;
}

.scanner-picker button {
  background: #f6f4ef;
  cursor: pointer;
}

.scanner-picker button:hover {
  border-color: #ff7a1a;
}

/* From this width the picker fits beside the app, and covers nothing. */
@media (width >= 1030px) {
  .scanner-picker {
    max-height: calc(100vh - 48px);
    top: 12px;
  }
}
