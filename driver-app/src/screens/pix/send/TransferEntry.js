import { FormikProvider } from 'formik';
import { useState } from 'react';

import AmountEntry from '../../../components/AmountEntry';
import BottomSheet from '../../../components/BottomSheet';
import Button from '../../../components/Button';
import FormikTextField from '../../../components/FormikTextField';
import { useAccount } from '../../../hooks/useAccount';
import { formatCents } from '../../../utils/money';
import { MAX_MESSAGE_LENGTH } from './transferRules';

/** The fields of `transferSchema`: the amount with its number pad, and the message in a sheet. */
export default function TransferEntry({ form, label, error, tag, presets = [] }) {
  const account = useAccount();
  const [isEditingMessage, setIsEditingMessage] = useState(false);
  const { values, errors, submitCount } = form;
  const closeSheet = () => setIsEditingMessage(false);
  const messageAction = {
    label: values.message ? 'Alterar mensagem' : 'Escrever mensagem',
    onPress: () => setIsEditingMessage(true),
  };

  return (
    <FormikProvider value={form}>
      <AmountEntry
        label={label}
        cents={values.amountCents}
        caption={account && `Disponível: ${formatCents(account.availableCents)}`}
        error={error ?? (submitCount > 0 ? (errors.amountCents ?? errors.message) : null)}
        tag={tag}
        presets={[...presets, messageAction]}
        note={values.message && !errors.message && `“${values.message}”`}
        onChange={(amountCents) => form.setFieldValue('amountCents', amountCents)}
      />
      <BottomSheet
        isVisible={isEditingMessage}
        title="Mensagem"
        footer={<Button label="Pronto" isDisabled={Boolean(errors.message)} onPress={closeSheet} />}
        onClose={closeSheet}
      >
        <FormikTextField
          name="message"
          label="Para quem vai receber"
          hint={`Opcional. ${values.message.length} de ${MAX_MESSAGE_LENGTH} caracteres.`}
          error={errors.message}
          multiline
          autoFocus
        />
      </BottomSheet>
    </FormikProvider>
  );
}
