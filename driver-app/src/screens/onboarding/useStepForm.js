import { setNestedObjectValues, useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';

/** `useFormik` that opens with the server's `fieldErrors` showing, and reports each change. */
export function useStepForm({ fieldErrors = {}, onChange, ...formikConfig }) {
  const form = useFormik({
    initialErrors: fieldErrors,
    initialTouched: setNestedObjectValues(fieldErrors, true),
    ...formikConfig,
  });

  const reportChange = useEffectEvent(onChange);
  useEffect(() => {
    reportChange(form.values);
  }, [form.values]);

  return form;
}
