import { FormikProvider, useFormik } from 'formik';
import { useEffect } from 'react';
import { object, string } from 'yup';

import { createTicket } from '../../api/tickets';
import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import FieldError from '../../components/FieldError';
import FormikTextField from '../../components/FormikTextField';
import ListPanel from '../../components/ListPanel';
import OptionCards from '../../components/OptionCards';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import SectionHeader from '../../components/SectionHeader';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { formatDate } from '../../utils/dates';
import { useReceipt } from '../receipt/useReceipt';
import TransactionItem from '../transactions/TransactionItem';
import { listProblemTopics, OTHER_TOPIC } from './problemTopics';
import { MAX_MESSAGE_LENGTH, READ_ONLY_MESSAGE } from './tickets';
import { useTicketCacheWriter } from './useTicket';

const TITLE = 'Tive um problema';

const reportSchema = object({
  topic: string().required('Escolha o que aconteceu.'),
  details: string()
    .trim()
    .max(MAX_MESSAGE_LENGTH, `Use até ${MAX_MESSAGE_LENGTH} letras. Depois dá para escrever mais.`)
    .when('topic', {
      is: OTHER_TOPIC,
      then: (schema) => schema.required('Conte o que aconteceu.'),
    }),
});

function ReportForm({ navigation, receipt }) {
  const isReadOnly = useIsReadOnly();
  const report = useApiMutation({ request: createTicket, onSuccess: useTicketCacheWriter() });
  const form = useFormik({
    initialValues: { topic: '', details: '' },
    validationSchema: reportSchema,
    onSubmit: ({ topic, details }) =>
      report.mutate({ transactionId: receipt.id, message: `${topic}.\n${details}`.trim() }),
  });
  const { topic, details } = form.values;
  const ticketId = report.data?.id;

  // An effect, so that DiscardChangesSheet has stopped guarding the screen.
  useEffect(() => {
    if (ticketId) {
      navigation.replace('Ticket', { ticketId });
    }
  }, [navigation, ticketId]);

  const footer = (
    <>
      {report.error && !isReadOnly && <AlertBanner tone="danger" message={report.error.title} />}
      <Button
        label="Enviar"
        isLoading={report.isPending}
        isDisabled={isReadOnly}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <ReadOnlyBanner message={READ_ONLY_MESSAGE} />
      <ListPanel>
        <TransactionItem transaction={receipt} timeText={formatDate(receipt.createdAt)} />
      </ListPanel>
      <SectionHeader title="O que aconteceu?" />
      <FieldError message={form.touched.topic && form.errors.topic} />
      <OptionCards
        isVertical
        label="O que aconteceu?"
        options={listProblemTopics(receipt.type).map((label) => ({ value: label, label }))}
        value={topic}
        onChange={(value) => form.setFieldValue('topic', value)}
      />
      <FormikProvider value={form}>
        <FormikTextField
          name="details"
          label={topic === OTHER_TOPIC ? 'Detalhes' : 'Detalhes (opcional)'}
          hint="Nunca escreva sua senha aqui."
          multiline
        />
      </FormikProvider>
      <DiscardChangesSheet hasChanges={details.trim() !== '' && !ticketId} />
    </ScreenLayout>
  );
}

export default function ReportProblemScreen({ navigation, route }) {
  const { receipt, ...query } = useReceipt(route.params.transactionId);

  if (!receipt) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }
  return <ReportForm navigation={navigation} receipt={receipt} />;
}
