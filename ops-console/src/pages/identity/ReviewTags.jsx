import Tag from '../../components/Tag';
import { IDENTITY_FLAG_TAGS, REVIEW_KIND_LABELS } from '../../labels/accounts';

export default function ReviewTags({ review: { kind, flags } }) {
  if (kind === 'pin_recovery') return <Tag label={REVIEW_KIND_LABELS[kind]} />;
  if (!flags) return <Tag tone="info" label="Checagem automática pendente" />;
  if (flags.length === 0) return <Tag label="Sem alertas" />;
  return flags.map((flag) => <Tag key={flag} {...IDENTITY_FLAG_TAGS[flag]} />);
}
