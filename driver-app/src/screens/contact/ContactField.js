import FormikTextField from '../../components/FormikTextField';
import { maskPhone } from '../../utils/masks';

const EMAIL_KEYBOARD = { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false };

const FIELD_PROPS = {
  any: { label: 'Celular ou e-mail', autoComplete: 'username', ...EMAIL_KEYBOARD },
  email: { label: 'E-mail', autoComplete: 'email', ...EMAIL_KEYBOARD },
  phone: { label: 'Celular com DDD', autoComplete: 'tel', inputMode: 'tel', mask: maskPhone },
};

/** A formik field with the label, keyboard and autofill of its `kind`: `phone`, `email` or `any`. */
export default function ContactField({ kind = 'any', ...fieldProps }) {
  return <FormikTextField {...FIELD_PROPS[kind]} {...fieldProps} />;
}
