// Screens under the focused one stay in the document, and a sheet comes after its screen.
const DELETE_KEY_SELECTOR = '[aria-label="0"] + button:not([aria-hidden="true"] *)';

/** Presses the topmost number pad's key for a digit or Backspace typed outside a text field. */
export function forwardKeyToNumberPad({ key, target, altKey, ctrlKey, metaKey }) {
  const deleteKey = [...document.querySelectorAll(DELETE_KEY_SELECTOR)].at(-1);
  if (!deleteKey || altKey || ctrlKey || metaKey || target.matches('input, textarea')) return;

  const numberPad = deleteKey.parentElement.parentElement;
  if (key === 'Backspace') deleteKey.click();
  else if (/^\d$/.test(key)) numberPad.querySelector(`[aria-label="${key}"]`).click();
}
