import { useNavigation } from '@react-navigation/native';

import ListItem from '../../components/ListItem';
import Tag from '../../components/Tag';
import { formatRelativeDay } from '../../utils/dates';
import { capitaliseText } from '../../utils/text';
import { formatQuantity, formatWholeLitres } from '../../utils/units';
import { formatCentsPerKm, formatKmPerLitre } from './economyText';

function getTagProps({ odometerKm, isFullTank, centsPerKm }) {
  if (odometerKm == null) return { tone: 'accent', label: 'Anotar km' };
  if (centsPerKm != null) return { label: formatCentsPerKm(centsPerKm) };
  return { label: isFullTank ? 'Cheio' : 'Parcial' };
}

export default function FillUpItem({ fillUp, serverTime }) {
  const navigation = useNavigation();
  const { orderId, settledAt, litresMilli, odometerKm, kmPerLitre } = fillUp;
  const details = [
    capitaliseText(formatRelativeDay(settledAt, serverTime)),
    formatWholeLitres(litresMilli),
    odometerKm != null && formatQuantity(odometerKm, 'km'),
  ];

  return (
    <ListItem
      title={fillUp.stationName}
      subtitle={details.filter(Boolean).join(' · ')}
      value={kmPerLitre != null && formatKmPerLitre(kmPerLitre)}
      tag={<Tag {...getTagProps(fillUp)} />}
      onPress={() => navigation.navigate('Odometer', { orderId })}
    />
  );
}
