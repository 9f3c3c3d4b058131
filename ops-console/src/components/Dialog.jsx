import './Dialog.css';

import { useId, useLayoutEffect, useRef } from 'react';
import { createPortal } from 'react-dom';

/** A modal that is open while it is mounted. Escape calls `onClose`, and never closes it itself. */
export default function Dialog({ title, description, isWide = false, onClose, children }) {
  const dialogRef = useRef(null);
  const titleId = useId();
  const descriptionId = useId();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog.showModal();
    // Closing before removal returns the focus to the element that opened the dialog.
    return () => dialog.close();
  }, []);

  function requestClose(event) {
    event.preventDefault();
    event.stopPropagation();
    onClose?.();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      className="dialog"
      data-wide={isWide}
      aria-labelledby={titleId}
      aria-describedby={descriptionId}
      onCancel={requestClose}
      // Browsers ignore `preventDefault` on a repeated `cancel` event, but not on the key press.
      onKeyDown={(event) => event.key === 'Escape' && requestClose(event)}
    >
      <h2 id={titleId}>{title}</h2>
      <p id={descriptionId} className="secondary-text">
        {description}
      </p>
      <div className="section-stack">{children}</div>
    </dialog>,
    document.body,
  );
}
