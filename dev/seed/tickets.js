async function reportFillUp({ driver }) {
  const { items } = await driver.client.get('/cashback');
  await driver.client.post('/tickets', {
    transactionId: items[0].transactionId,
    message: 'O cupom do posto veio com 2 litros a menos do que o comprovante. Podem conferir?',
  });
}

export default [{ daysAgo: 1, time: '20:10', run: reportFillUp }];
