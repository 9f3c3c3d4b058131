import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';

import { listTickets } from '../../api/tickets';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import PagedList from '../../components/PagedList';
import Panel from '../../components/Panel';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import Tag from '../../components/Tag';
import { useApiListQuery } from '../../hooks/useApiQuery';
import { spacing } from '../../theme/layout';
import { formatDate } from '../../utils/dates';
import { formatCents } from '../../utils/money';
import { describeTicketTransaction, TICKET_STATUS_TAGS } from './tickets';

function TicketPanel({ ticket, onPress }) {
  const subject = ticket.transactionId && describeTicketTransaction(ticket);
  return (
    <Panel onPress={onPress} style={styles.panel}>
      <View style={styles.row}>
        <AppText variant="label">Protocolo {ticket.protocolNumber}</AppText>
        <Tag {...TICKET_STATUS_TAGS[ticket.status]} />
      </View>
      <View>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {subject?.title ?? 'Sobre a sua conta'}
        </AppText>
        <AppText variant="detail">
          {subject && `${formatCents(ticket.amountCents)} · `}Aberto em{' '}
          {formatDate(ticket.createdAt)}
        </AppText>
      </View>
      <AppText variant="term" numberOfLines={2}>
        {ticket.description}
      </AppText>
    </Panel>
  );
}

export default function TicketsScreen({ navigation }) {
  const list = useApiListQuery({
    queryKey: ['tickets'],
    request: listTickets,
    isStoredOffline: true,
  });

  const placeholder = list.items ? (
    <EmptyState
      icon={MessageCircle}
      title="Nenhum chamado"
      description="Se algo der errado com um pagamento, abra o comprovante e toque em “Tive um problema”."
      actionLabel="Abrir o extrato"
      onActionPress={() => navigation.popTo('Tabs', { screen: 'Statement' })}
    />
  ) : (
    <QueryFallback query={list} />
  );

  return (
    <ScreenLayout title="Meus chamados" isScrollable={false}>
      <PagedList
        list={list}
        header={list.items && <ReadOnlyBanner updatedAt={list.updatedAt} />}
        placeholder={placeholder}
        renderItem={({ item }) => (
          <TicketPanel
            ticket={item}
            onPress={() => navigation.navigate('Ticket', { ticketId: item.id })}
          />
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
