import './controls.css';

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useEffect, useRef } from 'react';

import { parseNumbers } from '../../api/numbers';
import { useUnsavedChanges } from '../../hooks/useUnsavedChanges';
import ErrorBanner from '../ErrorBanner';

/**
 * Validates with `schema`, has the server parse the fields in `numberFormats`, and passes the values
 * to `onSubmit`. A refusal appears beside its field or above `actions`, and the typed text stays.
 */
export default function Form({
  initialValues = {},
  schema,
  numberFormats,
  onSubmit,
  onSuccess,
  actions,
  children,
}) {
  const formRef = useRef(null);
  const queryClient = useQueryClient();
  const { error, mutateAsync } = useMutation({
    async mutationFn(values) {
      const numbers = numberFormats && (await parseNumbers(values, numberFormats));
      return onSubmit({ ...values, ...numbers });
    },
    onSuccess,
  });
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    // Validation replaces all errors, so it would erase the server's on each keystroke.
    validateOnBlur: false,
    validateOnChange: false,
    onSubmit: (values, { resetForm, setErrors }) =>
      mutateAsync(values).then(
        () => resetForm(),
        ({ fieldErrors = {} }) => setErrors(fieldErrors),
      ),
  });
  const { dirty: isDirty, isSubmitting, submitCount } = formik;
  const isFieldError = Object.keys(error?.fieldErrors ?? {}).some((name) => name in initialValues);
  useUnsavedChanges(isDirty && !isSubmitting);

  useEffect(() => {
    if (!isSubmitting) formRef.current.querySelector('[aria-invalid="true"]')?.focus();
  }, [isSubmitting, submitCount]);

  // A conflict means that the page is stale. A refresh can remove the form, so it waits for that.
  useEffect(() => {
    if (error?.status === 409) return () => void queryClient.invalidateQueries();
  }, [error, queryClient]);

  return (
    <FormikProvider value={formik}>
      <form ref={formRef} className="form" noValidate onSubmit={formik.handleSubmit}>
        {children}
        {!isFieldError && <ErrorBanner error={error} />}
        {actions}
      </form>
    </FormikProvider>
  );
}
