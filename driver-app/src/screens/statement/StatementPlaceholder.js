import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../components/EmptyState';
import ListSkeleton from '../../components/ListSkeleton';
import QueryFallback from '../../components/QueryFallback';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { spacing } from '../../theme/layout';

const PIX_ACTION = {
  actionLabel: 'Receber um Pix',
  routeName: 'PixReceive',
  canBeRestricted: true,
};
const STATIONS_ACTION = { actionLabel: 'Ver postos perto de mim', routeName: 'Stations' };

const EMPTY_STATES = {
  all: {
    icon: ReceiptText,
    title: 'Nenhuma movimentação ainda',
    description: 'Tudo o que entrar e sair da sua conta aparece aqui.',
    ...PIX_ACTION,
  },
  in: {
    icon: ArrowDownLeft,
    title: 'Nenhuma entrada ainda',
    description: 'Receba o frete por Pix, a qualquer hora e sem tarifa.',
    ...PIX_ACTION,
  },
  out: {
    icon: ArrowUpRight,
    title: 'Nenhuma saída ainda',
    description: 'Cada pagamento aparece aqui, com o comprovante.',
    ...STATIONS_ACTION,
  },
  cashback: {
    icon: HandCoins,
    title: 'Nenhum cashback ainda',
    description: 'Pague o diesel pelo app e receba até R$\u00a00,10 de volta por litro.',
    ...STATIONS_ACTION,
  },
};

function EmptyStatement({ filter }) {
  const navigation = useNavigation();
  const restriction = usePaymentRestriction();
  const { actionLabel, routeName, canBeRestricted, ...heroProps } = EMPTY_STATES[filter];

  return (
    <EmptyState
      {...heroProps}
      actionLabel={canBeRestricted && restriction ? undefined : actionLabel}
      onActionPress={() => navigation.navigate(routeName)}
    />
  );
}

function StatementSkeleton() {
  return (
    <View style={styles.skeleton}>
      <ListSkeleton hasHeading rowCount={3} />
      <View aria-hidden>
        <ListSkeleton hasHeading rowCount={4} />
      </View>
    </View>
  );
}

/** What the statement shows while it has no rows. */
export default function StatementPlaceholder({ statement, filter, isSearching, onReset }) {
  if (!statement.items) {
    return <QueryFallback query={statement} skeleton={<StatementSkeleton />} />;
  }
  if (isSearching) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="Nada encontrado"
        description="Tente outro nome, outro valor ou um período maior."
        actionLabel="Ver todo o extrato"
        actionVariant="secondary"
        onActionPress={onReset}
      />
    );
  }
  return <EmptyStatement filter={filter} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
