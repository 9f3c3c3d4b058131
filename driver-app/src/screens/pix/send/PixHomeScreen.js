import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';

import ActionTiles from '../../../components/ActionTiles';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import IconButton from '../../../components/IconButton';
import ListItem from '../../../components/ListItem';
import ListPanel from '../../../components/ListPanel';
import ScreenLayout from '../../../components/ScreenLayout';
import SectionHeader from '../../../components/SectionHeader';
import TextField from '../../../components/TextField';
import { usePaymentRestriction } from '../../../hooks/usePaymentRestriction';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { spacing } from '../../../theme/layout';
import PaymentAlert from '../../payment/PaymentAlert';
import { useLookupForm } from '../../payment/useLookupForm';
import KeyTypeSheet from './KeyTypeSheet';
import RecentRecipients from './RecentRecipients';
import { buildTextSource, usePixLookup } from './usePixLookup';

const MAX_TEXT_LENGTH = 2000;
const SHORTCUTS = [
  { label: 'Ler QR', icon: ScanLine, routeName: 'PixScanner', isPayment: true },
  { label: 'Receber', icon: QrCode, routeName: 'PixReceive' },
  { label: 'Chaves', icon: KeyRound, routeName: 'PixKeys' },
  { label: 'Limites', icon: SlidersHorizontal, routeName: 'PixLimits' },
];

const validationSchema = object({
  text: string()
    .trim()
    .required('Digite a chave ou cole o código Pix.')
    .max(MAX_TEXT_LENGTH, 'O texto é longo demais. Cole só a chave ou o código Pix.'),
});

export default function PixHomeScreen({ navigation }) {
  const restriction = usePaymentRestriction();
  const isRestricted = restriction !== null;
  const lookup = usePixLookup();
  const isAmbiguous = lookup.error?.code === 'ambiguous_cpf_or_phone';
  const { form, changeText, pasteText } = useLookupForm({
    validationSchema,
    emptyClipboardMessage: 'Nada para colar. Copie a chave ou o código primeiro.',
    onChange: lookup.reset,
    onSubmit: (text) => lookup.startLookup(buildTextSource(text)),
  });

  const fieldAction = form.values.text ? (
    <IconButton icon={X} label="Apagar" onPress={() => changeText('')} />
  ) : (
    <Chip
      isMuted
      icon={ClipboardPaste}
      label="Colar"
      isDisabled={isRestricted}
      onPress={pasteText}
      style={styles.pasteChip}
    />
  );
  const footer = (
    <Button
      label="Continuar"
      trailingIcon={ArrowRight}
      isDisabled={isRestricted}
      isLoading={lookup.isPending}
      onPress={form.submitForm}
    />
  );

  return (
    <ScreenLayout title="Pix" footer={footer} {...usePullToRefresh()}>
      <PaymentAlert payment={{ restriction }} />
      <ActionTiles
        actions={SHORTCUTS.map(({ routeName, isPayment, ...action }) => ({
          ...action,
          isDisabled: isPayment && isRestricted,
          onPress: () => navigation.navigate(routeName),
        }))}
      />
      <SectionHeader title="Para quem você quer enviar?" style={styles.heading} />
      <TextField
        label="Chave Pix ou Copia e Cola"
        hint="CPF, CNPJ, celular, e-mail ou chave aleatória."
        value={form.values.text}
        error={form.errors.text ?? (isAmbiguous ? undefined : lookup.error?.title)}
        trailing={fieldAction}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={changeText}
        onSubmitEditing={isRestricted ? undefined : form.submitForm}
      />
      <ListPanel>
        <ListItem
          icon={Landmark}
          title="Agência e conta"
          subtitle="Para quem não tem chave Pix"
          isDisabled={isRestricted}
          onPress={() => navigation.navigate('PixBankAccount')}
        />
      </ListPanel>
      <RecentRecipients isDisabled={isRestricted} />
      {isAmbiguous && (
        <KeyTypeSheet
          digits={lookup.source.key}
          onSelect={(keyType) => lookup.startLookup({ ...lookup.source, keyType })}
          onClose={lookup.reset}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
  pasteChip: { marginRight: spacing.xs },
});
