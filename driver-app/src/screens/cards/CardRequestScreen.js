import { FormikProvider } from 'formik';
import { useState } from 'react';

import AlertBanner from '../../components/AlertBanner';
import Button from '../../components/Button';
import DiscardChangesSheet from '../../components/DiscardChangesSheet';
import OptionCards from '../../components/OptionCards';
import PageHeading from '../../components/PageHeading';
import QueryFallback from '../../components/QueryFallback';
import ScreenLayout from '../../components/ScreenLayout';
import { useProfile } from '../../hooks/useProfile';
import { formatAddress } from '../address/address';
import AddressFields from '../address/AddressFields';
import PaymentAlert from '../payment/PaymentAlert';
import PinSheet from '../payment/PinSheet';
import { useCardRequest } from './useCardRequest';

const TITLE = 'Cartão físico';

function CardRequestForm({ homeAddress, replacedCardId }) {
  const [destination, setDestination] = useState('home');
  const isHome = destination === 'home';
  const order = useCardRequest({ savedAddress: isHome ? homeAddress : null, replacedCardId });
  const options = [
    { value: 'home', label: 'No meu endereço', description: formatAddress(homeAddress) },
    {
      value: 'other',
      label: 'Em outro lugar',
      description: 'Um posto, a empresa ou a casa de alguém',
    },
  ];

  const footer = (
    <>
      <PaymentAlert payment={order} />
      <Button
        label="Confirmar pedido"
        isDisabled={order.restriction !== null}
        isLoading={order.isPending}
        onPress={order.form.submitForm}
      />
    </>
  );

  return (
    <ScreenLayout title={TITLE} footer={footer}>
      <PageHeading
        title="Onde quer receber?"
        description="O cartão e a entrega são grátis. Ele só funciona depois que você ativar pelo app."
      />
      {replacedCardId && (
        <AlertBanner
          tone="warning"
          title="O cartão físico atual será cancelado."
          message="O virtual não muda."
        />
      )}
      <OptionCards
        label="Endereço de entrega"
        options={options}
        value={destination}
        onChange={setDestination}
        isVertical
      />
      {!isHome && (
        <FormikProvider value={order.form}>
          <AddressFields />
        </FormikProvider>
      )}
      <PinSheet {...order.pinSheetProps} />
      <DiscardChangesSheet hasChanges={order.hasChanges} />
    </ScreenLayout>
  );
}

export default function CardRequestScreen({ route }) {
  const profile = useProfile();

  if (!profile.data) {
    return (
      <ScreenLayout title={TITLE}>
        <QueryFallback query={profile} />
      </ScreenLayout>
    );
  }
  return (
    <CardRequestForm
      homeAddress={profile.data.address}
      replacedCardId={route.params?.replacedCardId}
    />
  );
}
