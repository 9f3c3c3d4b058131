import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { authoriseFuel } from '../../api/fuelOrders';
import AlertBanner from '../../components/AlertBanner';
import { buildAmountPreset } from '../../components/AmountEntry';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import { useAccount } from '../../hooks/useAccount';
import { usePayment } from '../../hooks/usePayment';
import { formatCity } from '../locations/locationText';
import { useFuelType, useTruck } from '../truck/useTruck';
import FillUpEstimate from './FillUpEstimate';
import FuelHoldLayout from './FuelHoldLayout';
import FuelTypeOptions from './FuelTypeOptions';
import { getDieselPrice } from './pricing';
import StationOfflineBanner from './StationOfflineBanner';
import { useFuelOrderCacheWriter } from './useFuelOrder';
import { usePump } from './usePump';

const DIESEL_PRESETS = [100_000, 200_000].map(buildAmountPreset);
const OTHER_PRODUCT_PRESETS = [10_000, 20_000, 50_000].map(buildAmountPreset);

function OpenOrderBanner({ order, navigation }) {
  return (
    <AlertBanner
      tone="warning"
      title="Você já tem uma bomba liberada."
      message="Use ou cancele esse pedido antes de fazer outro."
      actionLabel="Ver pedido"
      onActionPress={() => navigation.navigate('FuelOrder', { orderId: order.id })}
    />
  );
}

export default function FuelAmountScreen({ navigation, route }) {
  const { data: pump, refetch: refetchPump } = usePump(route.params.pump);
  const { pumpCode, pumpNumber, station } = pump;
  const account = useAccount();
  const truck = useTruck().data;
  const [fuelType, setFuelType] = useFuelType();
  const [maxCents, setMaxCents] = useState(0);
  const [isTruckPromptVisible, setIsTruckPromptVisible] = useState(false);
  const priceCents = getDieselPrice(station, fuelType)?.cents;

  const order = { pumpCode, fuelType, maxCents, shownPriceCents: priceCents };
  const payment = usePayment({
    summary: {
      label: 'Reserva para',
      recipient: `${station.name}, ${station.city}, bomba ${pumpNumber}`,
      amountCents: maxCents,
    },
    request: (api, { pin, idempotencyKey }) =>
      authoriseFuel(api, { ...order, pin }, idempotencyKey),
    resultRoute: { name: 'FuelOrder', idParam: 'orderId' },
    onSuccess: useFuelOrderCacheWriter(),
  });

  function selectFullTank() {
    if (!truck) {
      setIsTruckPromptVisible(true);
      return;
    }
    const fullTankCents = truck.tankLitres * priceCents;
    const cappedCents = Math.min(fullTankCents, account?.availableCents ?? Infinity);
    setMaxCents(cappedCents);
    if (cappedCents < fullTankCents) {
      Toast.show({ type: 'info', text1: 'O valor foi limitado ao seu saldo.' });
    }
  }

  function openTruck() {
    setIsTruckPromptVisible(false);
    navigation.navigate('Truck');
  }

  function renderBlocker() {
    const openOrder = account?.openFuelOrders.find(({ status }) => status === 'authorised');
    if (openOrder) return <OpenOrderBanner order={openOrder} navigation={navigation} />;
    return station.isOnline ? null : <StationOfflineBanner onRetry={refetchPump} />;
  }

  return (
    <FuelHoldLayout
      title={`Bomba ${pumpNumber}`}
      subtitle={`${station.name} · ${formatCity(station)}`}
      actionLabel="Liberar bomba"
      payment={payment}
      blocker={renderBlocker()}
      cents={maxCents}
      onChange={setMaxCents}
      presets={
        priceCents
          ? [...DIESEL_PRESETS, { label: 'Completar', onPress: selectFullTank }]
          : OTHER_PRODUCT_PRESETS
      }
      tag={
        <FillUpEstimate
          maxCents={maxCents}
          priceCents={priceCents}
          cashbackCentsPerLitre={station.cashbackCentsPerLitre}
        />
      }
    >
      <FuelTypeOptions station={station} value={fuelType} onChange={setFuelType} />
      <ConfirmationSheet
        isVisible={isTruckPromptVisible}
        title="Quanto cabe no tanque?"
        message="Cadastre o caminhão uma vez, e o app calcula o valor para completar."
        confirmLabel="Cadastrar caminhão"
        cancelLabel="Agora não"
        onConfirm={openTruck}
        onClose={() => setIsTruckPromptVisible(false)}
      />
    </FuelHoldLayout>
  );
}
