import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import Button from '../../components/Button';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import PaymentAlert from '../payment/PaymentAlert';

const STEPS = [
  {
    icon: LockKeyhole,
    title: 'Reserve enquanto tem sinal',
    subtitle: 'Escolha o valor e receba um código que vale por 12 horas.',
  },
  {
    icon: QrCode,
    title: 'Mostre ao frentista',
    subtitle: 'O código abre sem internet e vale em qualquer posto parceiro.',
  },
  {
    icon: HandCoins,
    title: 'Pague só o que abastecer',
    subtitle: 'O resto volta para o saldo, e o cashback é o mesmo.',
  },
];

export default function FuelCodeIntroduction() {
  const navigation = useNavigation();
  const restriction = usePaymentRestriction();

  return (
    <ScreenLayout
      footer={
        <Button
          label="Reservar um valor"
          trailingIcon={ArrowRight}
          isDisabled={restriction !== null}
          onPress={() => navigation.navigate('FuelReservation')}
        />
      }
    >
      <PaymentAlert payment={{ restriction }} />
      <StatusHero
        icon={WifiOff}
        title="Abasteça sem sinal"
        description="Leve um código no celular para o trecho onde a internet não pega."
      />
      <ListPanel>
        {STEPS.map((step) => (
          <ListItem key={step.title} tone="accent" {...step} />
        ))}
      </ListPanel>
    </ScreenLayout>
  );
}
