import { Field } from 'formik';

/** Radio buttons. Each choice is `{value, label, description}`. */
export default function ChoiceField({ name, label, choices }) {
  return (
    <fieldset className="choice-group">
      <legend className="capital-label">{label}</legend>
      <div className="field-row">
        {choices.map((choice) => (
          <label key={choice.value} className="choice">
            <Field type="radio" name={name} value={choice.value} />
            <span>
              <strong>{choice.label}</strong>
              <small>{choice.description}</small>
            </span>
          </label>
        ))}
      </div>
    </fieldset>
  );
}
