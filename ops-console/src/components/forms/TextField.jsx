import LabelledField from './LabelledField';

export default function TextField({ name, label, hint, prefix, isMultiline, ...attributes }) {
  const Element = isMultiline ? 'textarea' : 'input';

  return (
    <LabelledField name={name} label={label} hint={hint}>
      {(fieldAttributes) => (
        <div className="control">
          {prefix && <span aria-hidden>{prefix}</span>}
          <Element autoComplete="off" {...fieldAttributes} {...attributes} />
        </div>
      )}
    </LabelledField>
  );
}
