import { useFormik } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { number, object } from 'yup';

import AmountEntry from '../../../components/AmountEntry';
import Button from '../../../components/Button';
import ScreenLayout from '../../../components/ScreenLayout';
import Tag from '../../../components/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { formatCents } from '../../../utils/money';

function buildAmountSchema({ minCents, maxCents }) {
  return object({
    amountCents: number()
      .min(Math.max(minCents, 1), ({ min }) => `O mínimo desta conta é ${formatCents(min)}.`)
      .max(maxCents, `O máximo desta conta é ${formatCents(maxCents)}.`),
  });
}

export default function BillAmountScreen({ navigation, route }) {
  const { lookup } = route.params;
  const { minCents, maxCents } = lookup.amountRange;
  const account = useAccount();
  const form = useFormik({
    initialValues: { amountCents: lookup.totalCents },
    validationSchema: buildAmountSchema(lookup.amountRange),
    onSubmit: async ({ amountCents }) => navigation.navigate('BillReview', { lookup, amountCents }),
  });
  const { amountCents } = form.values;
  // Every amount is below the minimum while its first digits are typed.
  const showsError = form.submitCount > 0 || amountCents > maxCents;

  return (
    <ScreenLayout
      title={lookup.payee}
      footer={<Button label="Revisar conta" trailingIcon={ArrowRight} onPress={form.submitForm} />}
    >
      <AmountEntry
        label="Valor a pagar"
        cents={amountCents}
        caption={account && `Disponível: ${formatCents(account.availableCents)}`}
        error={showsError ? form.errors.amountCents : null}
        tag={<Tag label={`De ${formatCents(minCents)} a ${formatCents(maxCents)}`} />}
        onChange={(cents) => form.setFieldValue('amountCents', cents)}
      />
    </ScreenLayout>
  );
}
