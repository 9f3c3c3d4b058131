import Tag from '../../components/Tag';
import { formatCents } from '../../utils/money';
import { formatWholeLitres, MILLILITRES_PER_LITRE } from '../../utils/units';
import { estimateFillUp, formatCentsPerLitre } from './pricing';

/** Always renders one tag, so that the number pad does not move while the driver types. */
export default function FillUpEstimate({ maxCents, priceCents, cashbackCentsPerLitre }) {
  if (!priceCents) {
    return <Tag label="O cashback vale só para diesel" />;
  }
  const estimate = estimateFillUp({ maxCents, priceCents, cashbackCentsPerLitre });
  const hasVolume = estimate.litresMilli >= MILLILITRES_PER_LITRE;
  const volumeText = `Cerca de ${formatWholeLitres(estimate.litresMilli)}`;

  if (cashbackCentsPerLitre === 0) {
    return <Tag label={hasVolume ? `${volumeText} · sem cashback` : 'Posto sem cashback'} />;
  }
  const label = hasVolume
    ? `${volumeText} · até ${formatCents(estimate.cashbackCents)} de volta`
    : `${formatCentsPerLitre(cashbackCentsPerLitre)} de volta`;
  return <Tag tone="success" label={label} />;
}
