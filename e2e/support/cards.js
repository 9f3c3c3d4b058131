const DELIVERY_ADDRESS = {
  cep: '78550000',
  street: 'BR-163',
  number: 'km 821',
  complement: 'Posto Teles Pires',
  city: 'Sinop',
  uf: 'MT',
};

export async function getCardId({ client }, kind) {
  const { items } = await client.get('/cards');
  return items.find((card) => card.kind === kind).id;
}

/** Requests the physical card, and returns it with the `last4` that only the processor shows. */
export async function shipPhysicalCard({ control }, { client }, status) {
  const { id: cardId } = await client.post('/card/request', { address: DELIVERY_ADDRESS });
  return control.post('/card-shipments', { cardId, status });
}

export function activateCard({ client, pin }, { id: cardId, last4 }) {
  return client.post('/card/activate', { cardId, last4, cardPin: '3058', pin });
}
