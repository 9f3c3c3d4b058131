import Banknote from 'lucide-react-native/icons/banknote';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import HeroPanel from '../../components/HeroPanel';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import { spacing } from '../../theme/layout';

const STEPS = [
  { icon: CreditCard, title: '1. Insira o cartão físico', subtitle: 'Em qualquer caixa 24 horas' },
  {
    icon: Banknote,
    title: '2. Escolha o valor do saque',
    subtitle: 'Sai do seu saldo, sem tarifa',
  },
  {
    icon: KeyRound,
    title: '3. Digite a senha do cartão',
    subtitle: 'A de 4 números, não a do app',
  },
];

export default function WithdrawIntroduction() {
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const hideSteps = () => setAreStepsVisible(false);

  return (
    <>
      <HeroPanel>
        <AppText variant="title" role="heading">
          Saque grátis
        </AppText>
        <AppText color="textSecondary">
          Com o cartão físico, a qualquer hora e em todo o Brasil.
        </AppText>
        <Button
          variant="text"
          label="Como funciona"
          labelAlign="left"
          trailingIcon={ChevronRight}
          onPress={() => setAreStepsVisible(true)}
          style={styles.link}
        />
      </HeroPanel>
      <BottomSheet
        isVisible={areStepsVisible}
        title="Como sacar"
        footer={<Button label="Entendi" onPress={hideSteps} />}
        onClose={hideSteps}
      >
        <ListPanel>
          {STEPS.map((step) => (
            <ListItem key={step.title} tone="accent" {...step} />
          ))}
        </ListPanel>
        <AppText variant="detail">
          Não aceite ajuda de estranhos. Se o dinheiro não sair, abra o comprovante e toque em “Tive
          um problema”.
        </AppText>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
