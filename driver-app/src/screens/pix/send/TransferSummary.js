import { StyleSheet } from 'react-native';

import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import KeyValueList from '../../../components/KeyValueList';
import Panel from '../../../components/Panel';
import { spacing } from '../../../theme/layout';
import { formatCents } from '../../../utils/money';
import { LIMIT_PERIODS } from '../limits/limitPeriods';
import { isCompany } from './recipient';

export default function TransferSummary({ lookup, amountCents, message }) {
  const { account, limit } = lookup;
  const rows = [
    { label: 'Para', value: lookup.name },
    { label: isCompany(lookup) ? 'CNPJ' : 'CPF', value: lookup.docMasked },
    { label: 'Instituição', value: lookup.institution },
    { label: 'Chave', value: lookup.keyType !== 'cnpj' && lookup.displayKey },
    { label: 'Agência', value: account?.branch },
    { label: 'Conta', value: account?.number.replace(/\d$/, '-$&') },
    { label: 'Descrição', value: lookup.description },
    { label: 'Mensagem', value: message },
    { label: 'Tarifa', value: formatCents(0) },
    { label: LIMIT_PERIODS[limit.period].remainingLabel, value: formatCents(limit.remainingCents) },
  ];

  return (
    <Panel style={styles.panel}>
      <AppText variant="label">Você vai enviar</AppText>
      <AmountText cents={amountCents} />
      <KeyValueList items={rows.filter(({ value }) => value)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.sm },
});
