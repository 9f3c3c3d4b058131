import { useField } from 'formik';

import TextField from './TextField';

/**
 * A TextField bound to the Formik field `name`. Its error shows after a submission, or after a blur
 * with text in the field.
 */
export default function FormikTextField({ name, ...textFieldProps }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return (
    <TextField
      value={value}
      error={touched ? error : undefined}
      onChangeText={(text) => setValue(text)}
      onBlur={() => value && setTouched(true)}
      {...textFieldProps}
    />
  );
}
