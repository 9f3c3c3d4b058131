import { useField } from 'formik';
import { CircleAlert } from 'lucide-react';
import { useId } from 'react';

/** Renders a label, the control `children(attributes)`, and the field's error or `hint`. */
export default function LabelledField({ name, label, hint, children }) {
  const controlId = useId();
  const messageId = useId();
  const [{ value }, { error }, { setValue, setError }] = useField(name);

  function changeValue(event) {
    setValue(event.target.value);
    setError(undefined);
  }

  return (
    <div className="field">
      <label className="capital-label" htmlFor={controlId}>
        {label}
      </label>
      {children({
        id: controlId,
        name,
        value,
        onChange: changeValue,
        'aria-invalid': Boolean(error),
        'aria-describedby': error || hint ? messageId : undefined,
      })}
      {error && (
        <p id={messageId} className="field-error" role="alert">
          <CircleAlert />
          {error}
        </p>
      )}
      {!error && hint && <small id={messageId}>{hint}</small>}
    </div>
  );
}
