import { StyleSheet, View } from 'react-native';

import AlertBanner from '../../components/AlertBanner';
import AppText from '../../components/AppText';
import ListItem from '../../components/ListItem';
import ListPanel from '../../components/ListPanel';
import QueryFallback from '../../components/QueryFallback';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import ScreenLayout from '../../components/ScreenLayout';
import Tag from '../../components/Tag';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerTime } from '../../hooks/useServerTime';
import { spacing } from '../../theme/layout';
import TicketMessage from './TicketMessage';
import TicketReply from './TicketReply';
import { describeTicketTransaction, TICKET_STATUS_TAGS } from './tickets';
import { useTicket } from './useTicket';

const STATUS_NOTICES = {
  open: { title: 'Recebemos sua mensagem.', message: 'Avisamos você assim que houver resposta.' },
  closed: {
    title: 'Chamado encerrado.',
    message: 'Se o problema continuar, abra outro pelo comprovante.',
  },
};

function TicketSummary({ ticket, onReceiptPress }) {
  return (
    <ListPanel>
      <View style={styles.protocol}>
        <View accessible>
          <AppText variant="label">Protocolo</AppText>
          <AppText variant="codeLarge" selectable>
            {ticket.protocolNumber}
          </AppText>
        </View>
        <Tag {...TICKET_STATUS_TAGS[ticket.status]} />
      </View>
      {ticket.transactionId && (
        <ListItem {...describeTicketTransaction(ticket)} onPress={onReceiptPress} />
      )}
    </ListPanel>
  );
}

export default function TicketScreen({ navigation, route }) {
  const { data: ticket, updatedAt, ...query } = useTicket(route.params.ticketId);
  const serverTime = useServerTime();
  const pullToRefresh = usePullToRefresh();

  if (!ticket) {
    return (
      <ScreenLayout title="Chamado">
        <QueryFallback query={query} />
      </ScreenLayout>
    );
  }

  const { id, status, description, createdAt, transactionId } = ticket;
  const author = ticket.isDriverReport ? 'driver' : 'staff';
  const messages = [{ id, author, text: description, createdAt }, ...ticket.messages];

  return (
    <ScreenLayout title="Chamado" footer={<TicketReply ticket={ticket} />} {...pullToRefresh}>
      <ReadOnlyBanner updatedAt={updatedAt} />
      <TicketSummary
        ticket={ticket}
        onReceiptPress={() => navigation.navigate('Receipt', { transactionId })}
      />
      {messages.map((message) => (
        <TicketMessage key={message.id} message={message} serverTime={serverTime} />
      ))}
      {STATUS_NOTICES[status] && <AlertBanner {...STATUS_NOTICES[status]} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  protocol: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
