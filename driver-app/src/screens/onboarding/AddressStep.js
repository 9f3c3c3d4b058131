import { addressSchema, toAddressValues } from '../address/address';
import AddressFields from '../address/AddressFields';
import FormStepLayout from './FormStepLayout';
import { useStepForm } from './useStepForm';

export default function AddressStep({ header, draft, fieldErrors, onChange, onDone }) {
  const form = useStepForm({
    initialValues: toAddressValues(draft.address),
    validationSchema: addressSchema,
    fieldErrors: fieldErrors.address,
    onChange: (address) => onChange({ address }),
    onSubmit: async () => onDone(),
  });

  return (
    <FormStepLayout
      form={form}
      header={header}
      title="Onde você mora?"
      description="Comece pelo CEP para digitar menos."
    >
      <AddressFields />
    </FormStepLayout>
  );
}
