import './TicketMessages.css';

import { formatDateTime } from '../../utils/dates';

export default function TicketMessages({ ticket }) {
  const { id, kind, description, driverName, createdAt } = ticket;
  const firstMessage = {
    id,
    author: kind === 'driver_report' ? 'driver' : 'system',
    text: description,
    createdAt,
  };
  const authorNames = { driver: driverName, system: 'Alerta do sistema' };

  return (
    <ol className="ticket-messages stack" aria-label="Mensagens">
      {[firstMessage, ...ticket.messages].map((message) => (
        <li key={message.id} data-author={message.author}>
          <small>
            <strong>{message.staffName ?? authorNames[message.author]}</strong> ·{' '}
            {formatDateTime(message.createdAt)}
          </small>
          <p className="typed-text">{message.text}</p>
        </li>
      ))}
    </ol>
  );
}
