import { FormikProvider } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import PageHeading from '../../components/PageHeading';
import ScreenLayout from '../../components/ScreenLayout';

export default function FormStepLayout({
  form,
  header,
  title,
  description,
  submitLabel = 'Continuar',
  children,
}) {
  const fieldNames = Object.keys(form.values);
  const hasError = fieldNames.some((name) => form.touched[name] && form.errors[name]);
  // In a form of several fields, the error can be scrolled out of view.
  const needsErrorHint = hasError && form.submitCount > 0 && fieldNames.length > 1;
  const footer = (
    <>
      {needsErrorHint && <FieldError message="Confira os campos marcados." />}
      <Button
        label={submitLabel}
        trailingIcon={ArrowRight}
        isDisabled={hasError}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <PageHeading title={title} description={description} />
      <FormikProvider value={form}>{children}</FormikProvider>
    </ScreenLayout>
  );
}
