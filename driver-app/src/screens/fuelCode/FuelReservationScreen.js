import { useState } from 'react';

import { createFuelReservation } from '../../api/fuelReservations';
import { buildAmountPreset } from '../../components/AmountEntry';
import { usePayment } from '../../hooks/usePayment';
import FuelHoldLayout from '../fuel/FuelHoldLayout';
import FuelTypeOptions from '../fuel/FuelTypeOptions';
import { useFuelType } from '../truck/useTruck';
import { useReservationCacheWriter } from './useFuelReservation';

const PRESETS = [100_000, 200_000, 300_000].map(buildAmountPreset);

export default function FuelReservationScreen() {
  const [fuelType, setFuelType] = useFuelType();
  const [maxCents, setMaxCents] = useState(0);

  const payment = usePayment({
    summary: { label: 'Reserva para', recipient: 'abastecer sem sinal', amountCents: maxCents },
    request: (api, { pin, idempotencyKey }) =>
      createFuelReservation(api, { fuelType, maxCents, pin }, idempotencyKey),
    resultRoute: { name: 'FuelCode', idParam: 'reservationId' },
    onSuccess: useReservationCacheWriter(),
  });

  return (
    <FuelHoldLayout
      title="Abastecer sem sinal"
      subtitle="Vale 12 horas"
      actionLabel="Gerar código"
      payment={payment}
      cents={maxCents}
      onChange={setMaxCents}
      presets={PRESETS}
    >
      <FuelTypeOptions value={fuelType} onChange={setFuelType} />
    </FuelHoldLayout>
  );
}
