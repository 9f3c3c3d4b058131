import { FormikProvider } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import Button from '../../components/Button';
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
  const hasVisibleError = Object.keys(form.values).some(
    (name) => form.touched[name] && form.errors[name],
  );
  const footer = (
    <Button
      label={submitLabel}
      trailingIcon={ArrowRight}
      isDisabled={hasVisibleError}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      <PageHeading title={title} description={description} />
      <FormikProvider value={form}>{children}</FormikProvider>
    </ScreenLayout>
  );
}
