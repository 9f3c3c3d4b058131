import { useRef } from 'react';

import FormikTextField from '../../components/FormikTextField';
import { maskCpf, maskDate } from '../../utils/masks';
import FormStepLayout from './FormStepLayout';
import { personalDataSchema } from './personalData';
import PrivacyNote from './PrivacyNote';
import { useStepForm } from './useStepForm';

export default function PersonalDataStep({ header, draft, fieldErrors, onChange, onDone }) {
  const cpfRef = useRef(null);
  const birthDateRef = useRef(null);
  const form = useStepForm({
    initialValues: { name: draft.name, cpf: draft.cpf, birthDate: draft.birthDate },
    validationSchema: personalDataSchema,
    fieldErrors,
    onChange,
    onSubmit: async () => onDone(),
  });

  return (
    <FormStepLayout
      form={form}
      header={header}
      title="Seus dados"
      description="Do jeito que estão na sua CNH ou no RG."
    >
      <FormikTextField
        name="name"
        label="Nome completo"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => cpfRef.current.focus()}
      />
      <FormikTextField
        ref={cpfRef}
        name="cpf"
        label="CPF"
        placeholder="000.000.000-00"
        inputMode="numeric"
        mask={maskCpf}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => birthDateRef.current.focus()}
      />
      <FormikTextField
        ref={birthDateRef}
        name="birthDate"
        label="Data de nascimento"
        placeholder="DD/MM/AAAA"
        inputMode="numeric"
        mask={maskDate}
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <PrivacyNote message="Precisamos deles para abrir a conta." />
    </FormStepLayout>
  );
}
