body {
  background: #d9d5ca;
}

/* A phone-sized column. React Native Web renders each modal into a further child of the body. */
#root,
[aria-modal='true'] {
  margin-inline: auto;
  max-width: 430px;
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

.scanner-picker :is(button, input) {
  font: inherit;
  padding: 8px;
}
