.toast {
  position: fixed;
  z-index: 2;
  inset: auto 16px 24px;
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  margin-inline: auto;
  padding: 12px 18px;
  border-radius: var(--radius-control);
  background: var(--color-surface-inverse);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text-on-inverse);
  font-weight: 500;
  pointer-events: none;
  animation: show-toast 180ms ease-out;

  &[data-tone='danger'] {
    background: var(--color-danger);
  }
}

@keyframes show-toast {
  from {
    opacity: 0;
    translate: 0 12px;
  }
}
