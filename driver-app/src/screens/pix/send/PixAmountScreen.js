import { useIsFocused } from '@react-navigation/native';
import { useFormik } from 'formik';
import ArrowRight from 'lucide-react-native/icons/arrow-right';

import Button from '../../../components/Button';
import ScreenLayout from '../../../components/ScreenLayout';
import Tag from '../../../components/Tag';
import { useAccount } from '../../../hooks/useAccount';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';
import { formatCents } from '../../../utils/money';
import { getFundsError } from '../../payment/funds';
import { LIMIT_PERIODS } from '../limits/limitPeriods';
import { describeRecipient } from './recipient';
import TransferEntry from './TransferEntry';
import { getLimitError, transferSchema } from './transferRules';

export default function PixAmountScreen({ navigation, route }) {
  const { lookup } = route.params;
  const account = useAccount();
  const isFocused = useIsFocused();
  // Large text leaves no room beside the number pad for details that the next screen repeats.
  const hasDetails = !useLayoutMetrics().isLargeText;
  const form = useFormik({
    initialValues: { amountCents: lookup.amountCents ?? 0, message: '' },
    validationSchema: transferSchema,
    onSubmit: async (values) => navigation.navigate('PixConfirm', { ...route.params, ...values }),
  });
  const { amountCents } = form.values;
  const error = getFundsError(amountCents, account) ?? getLimitError(amountCents, lookup.limit);
  const { icon, remainingLabel } = LIMIT_PERIODS[lookup.limit.period];
  const limitText = `${remainingLabel}: ${formatCents(lookup.limit.remainingCents)}`;

  const footer = (
    <Button
      label="Revisar Pix"
      trailingIcon={ArrowRight}
      isDisabled={error !== null}
      onPress={form.submitForm}
    />
  );

  return (
    <ScreenLayout
      title={lookup.name}
      subtitle={hasDetails && describeRecipient(lookup)}
      footer={footer}
    >
      <TransferEntry
        form={form}
        label="Valor do Pix"
        // The payment itself lowers the balance while this screen is under the next one.
        error={isFocused ? error : null}
        tag={hasDetails && <Tag icon={icon} label={limitText} />}
      />
    </ScreenLayout>
  );
}
