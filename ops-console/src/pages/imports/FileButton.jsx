import { useRef } from 'react';

import Button from '../../components/Button';

export default function FileButton({ onSelect, ...buttonProps }) {
  const inputRef = useRef(null);

  function reportFile({ target }) {
    onSelect(target.files[0]);
    // Without this, choosing the same file after correcting it fires no event.
    target.value = '';
  }

  return (
    <>
      <Button onClick={() => inputRef.current.click()} {...buttonProps} />
      <input
        ref={inputRef}
        type="file"
        accept=".csv,.tsv,.txt,.xlsx"
        aria-label="Planilha"
        hidden
        onChange={reportFile}
      />
    </>
  );
}
