import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import X from 'lucide-react-native/icons/x';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import PageHeading from '../../../components/PageHeading';
import ScreenLayout from '../../../components/ScreenLayout';
import TextField from '../../../components/TextField';
import { usePaymentRestriction } from '../../../hooks/usePaymentRestriction';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useLayoutMetrics } from '../../../theme/useLayoutMetrics';
import PaymentAlert from '../../payment/PaymentAlert';
import { useLookupForm } from '../../payment/useLookupForm';
import UpcomingBills from '../schedules/UpcomingBills';
import { useBillLookup } from '../useBillLookup';
import { boletoCodeSchema, maskBoletoCode } from './boletoCode';

const CODE_GROUP_COUNT = 5;

export default function BillHomeScreen({ navigation }) {
  const { isLargeText } = useLayoutMetrics();
  const restriction = usePaymentRestriction();
  const isRestricted = restriction !== null;
  const lookup = useBillLookup();
  const { form, changeText, pasteText } = useLookupForm({
    validationSchema: boletoCodeSchema,
    mask: maskBoletoCode,
    emptyClipboardMessage: 'Nada para colar. Copie o código do boleto primeiro.',
    onChange: lookup.reset,
    onSubmit: lookup.startLookup,
  });

  const hasCode = form.values.text !== '';
  const footer = hasCode ? (
    <Button
      label="Continuar"
      trailingIcon={ArrowRight}
      isDisabled={isRestricted}
      isLoading={lookup.isPending}
      onPress={form.submitForm}
    />
  ) : (
    <Button
      label="Ler código de barras"
      icon={ScanBarcode}
      isDisabled={isRestricted}
      onPress={() => navigation.navigate('BillScanner')}
    />
  );

  return (
    <ScreenLayout title="Pagar conta" footer={footer} {...usePullToRefresh()}>
      <PaymentAlert payment={{ restriction }} />
      {!isLargeText && (
        <PageHeading
          title="Qual é a conta?"
          description="Boletos, água, luz, impostos e multas. A qualquer hora, sem tarifa."
        />
      )}
      <TextField
        label="Código do boleto"
        placeholder="Digite os números que ficam acima das barras"
        value={form.values.text}
        mask={maskBoletoCode}
        error={form.errors.text ?? lookup.error?.title}
        trailing={hasCode && <IconButton icon={X} label="Apagar" onPress={() => changeText('')} />}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        multiline
        rows={isLargeText ? CODE_GROUP_COUNT : undefined}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={isRestricted ? undefined : form.submitForm}
      />
      {!hasCode && (
        <Button
          variant="secondary"
          icon={ClipboardPaste}
          label="Colar código"
          isDisabled={isRestricted}
          onPress={pasteText}
        />
      )}
      <UpcomingBills />
    </ScreenLayout>
  );
}
