import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';

import { addTicketMessage } from '../../api/tickets';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import ReadOnlyBanner from '../../components/ReadOnlyBanner';
import TextField from '../../components/TextField';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { READ_ONLY_MESSAGE } from './tickets';
import { useTicketCacheWriter } from './useTicket';

/** The reply button and its sheet. The draft outlasts the sheet. */
export default function TicketReply({ ticket: { id: ticketId, status } }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [message, setMessage] = useState('');
  const isReadOnly = useIsReadOnly();
  const cacheTicket = useTicketCacheWriter();
  const reply = useApiMutation({
    request: addTicketMessage,
    onSuccess(ticket) {
      cacheTicket(ticket);
      setMessage('');
      setIsSheetOpen(false);
    },
  });
  const hasDraft = message.trim() !== '';
  const isAnswered = status === 'answered';
  const title = isAnswered ? 'Responder' : 'Escrever mais';

  const sendButton = (
    <Button
      label="Enviar"
      isLoading={reply.isPending}
      isDisabled={isReadOnly || !hasDraft}
      onPress={() => reply.mutate({ ticketId, message })}
    />
  );

  return (
    <>
      {status !== 'closed' && (
        <Button
          variant={isAnswered ? 'primary' : 'secondary'}
          icon={MessageCircle}
          label={title}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <BottomSheet
        isVisible={isSheetOpen}
        title={title}
        footer={sendButton}
        onClose={() => setIsSheetOpen(false)}
      >
        <ReadOnlyBanner message={READ_ONLY_MESSAGE} />
        <TextField
          autoFocus
          multiline
          label="Mensagem"
          value={message}
          error={reply.error?.title}
          onChangeText={setMessage}
        />
      </BottomSheet>
      <DiscardChangesSheet hasChanges={hasDraft} />
    </>
  );
}
