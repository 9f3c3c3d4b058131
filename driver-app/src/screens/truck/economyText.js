import { formatCents } from '../../utils/money';
import { formatQuantity } from '../../utils/units';

export function formatKmPerLitre(kmPerLitre) {
  return formatQuantity(kmPerLitre, 'km/L', 2);
}

export function formatCentsPerKm(centsPerKm) {
  return `${formatCents(centsPerKm)}/km`;
}
