import { useNavigation } from '@react-navigation/native';
import CircleX from 'lucide-react-native/icons/circle-x';
import TimerOff from 'lucide-react-native/icons/timer-off';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import KeyValueList from '../../components/KeyValueList';
import Panel from '../../components/Panel';
import ScreenLayout from '../../components/ScreenLayout';
import StatusHero from '../../components/StatusHero';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePaymentRestriction } from '../../hooks/usePaymentRestriction';
import { openAboveTabs } from '../../navigation/openAboveTabs';
import { formatCents } from '../../utils/money';
import { FUEL_TYPE_LABELS } from './fuelTypes';

/** A whole screen for `hold`, an order or a reservation that was cancelled or that expired. */
export default function ReleasedHold({
  hold,
  title,
  description,
  details = [],
  retryLabel,
  retryRouteName,
}) {
  const navigation = useNavigation();
  const canRetry = usePaymentRestriction() === null;
  useAnnouncement(title);

  const footer = (
    <>
      {canRetry && (
        <Button
          label={retryLabel}
          onPress={() => openAboveTabs(navigation, { name: retryRouteName })}
        />
      )}
      <Button
        variant={canRetry ? 'text' : 'secondary'}
        label="Voltar ao início"
        onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </>
  );

  return (
    <ScreenLayout leading="close" footer={footer}>
      <StatusHero
        icon={hold.status === 'expired' ? TimerOff : CircleX}
        tone="neutral"
        title={title}
        description={description}
      />
      <AlertBanner
        tone="success"
        title="Nada foi cobrado."
        message={`A reserva de ${formatCents(hold.maxCents)} já voltou para o seu saldo.`}
      />
      <Panel>
        <KeyValueList
          items={[...details, { label: 'Combustível', value: FUEL_TYPE_LABELS[hold.fuelType] }]}
        />
      </Panel>
    </ScreenLayout>
  );
}
