import { useEffect, useRef } from 'react';
import { useDebouncedCallback } from 'use-debounce';

const DEBOUNCE_MS = 350;

/** Reports its text after a pause, on Enter and on blur. `value` never overwrites active typing. */
export default function DebouncedInput({ value = '', onChange, ...attributes }) {
  const inputRef = useRef(null);
  const reportText = useDebouncedCallback(onChange, DEBOUNCE_MS);

  useEffect(() => {
    if (document.activeElement !== inputRef.current) inputRef.current.value = value;
  }, [value]);

  return (
    <input
      ref={inputRef}
      defaultValue={value}
      autoComplete="off"
      onChange={(event) => reportText(event.target.value.trim())}
      onKeyDown={(event) => event.key === 'Enter' && reportText.flush()}
      onBlur={() => reportText.flush()}
      {...attributes}
    />
  );
}
