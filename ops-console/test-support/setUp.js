import '@testing-library/jest-dom/vitest';

import { cleanup, configure } from '@testing-library/react';
import { afterEach } from 'vitest';

// The first visit to a lazy route transforms its modules.
configure({ asyncUtilTimeout: 30_000 });
afterEach(cleanup);

// jsdom implements neither modal dialogs nor scrolling.
HTMLDialogElement.prototype.showModal = function showModal() {
  this.open = true;
};
HTMLDialogElement.prototype.close = function closeDialog() {
  this.open = false;
};
window.scrollTo = () => {};
