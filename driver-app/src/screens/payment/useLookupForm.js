import { useFormik } from 'formik';
import { Keyboard } from 'react-native';

import { useDevice } from '../../hooks/useDevice';

/**
 * A form whose one field, `text`, is typed or pasted. A valid paste is submitted at once.
 * `mask` formats pasted text, and `onChange` runs for each edit.
 */
export function useLookupForm({
  validationSchema,
  mask = (text) => text,
  emptyClipboardMessage,
  onChange,
  onSubmit,
}) {
  const { clipboard } = useDevice();

  const form = useFormik({
    initialValues: { text: '' },
    validationSchema,
    validateOnChange: false,
    async onSubmit({ text }) {
      Keyboard.dismiss();
      onSubmit(text);
    },
  });

  function changeText(text) {
    onChange();
    form.resetForm({ values: { text } });
  }

  async function pasteText() {
    const text = mask((await clipboard.getText()).trim());
    const errors = await form.setValues({ text }, true);
    if (!text) form.setFieldError('text', emptyClipboardMessage);
    else if (!errors.text) onSubmit(text);
  }

  return { form, changeText, pasteText };
}
