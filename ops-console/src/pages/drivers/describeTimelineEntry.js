import { ArrowDownLeft, ArrowUpRight, Bell, IdCard, LifeBuoy, ShieldCheck } from 'lucide-react';

import { REVIEW_KIND_LABELS, REVIEW_STATUS_TAGS } from '../../labels/accounts';
import { getAuditActionLabel } from '../../labels/audit';
import { TRANSACTION_STATUS_TAGS, TRANSACTION_TYPE_LABELS } from '../../labels/money';
import { TICKET_KIND_LABELS, TICKET_STATUS_TAGS } from '../../labels/tickets';
import { joinParts } from '../../utils/text';

/** Returns the entry's `{icon, tone, title, detail, tag?, path?}`. */
export function describeTimelineEntry({ id, kind, type, status, name, text, amountCents }) {
  switch (kind) {
    case 'transaction':
      return {
        ...(amountCents > 0
          ? { icon: ArrowDownLeft, tone: 'success' }
          : { icon: ArrowUpRight, tone: 'neutral' }),
        title: TRANSACTION_TYPE_LABELS[type],
        detail: joinParts([name, text]),
        tag: status === 'completed' ? null : TRANSACTION_STATUS_TAGS[status],
      };
    case 'identity_review':
      return {
        icon: IdCard,
        tone: 'accent',
        title: REVIEW_KIND_LABELS[type],
        detail: text,
        tag: REVIEW_STATUS_TAGS[status],
        path: `/identity/${id}`,
      };
    case 'ticket':
      return {
        icon: LifeBuoy,
        tone: 'accent',
        title: TICKET_KIND_LABELS[type],
        detail: joinParts([`Protocolo ${name}`, text]),
        tag: TICKET_STATUS_TAGS[status],
        path: `/tickets/${id}?status=${status}`,
      };
    case 'staff_action':
      return {
        icon: ShieldCheck,
        tone: 'info',
        title: getAuditActionLabel(type),
        detail: joinParts([name, text]),
      };
    default:
      return { icon: Bell, tone: 'neutral', title: 'Aviso enviado ao motorista', detail: name };
  }
}
