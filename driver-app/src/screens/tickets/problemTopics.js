export const OTHER_TOPIC = 'Outro problema';

const NOT_RECOGNISED = 'Não fui eu que fiz';
const INCORRECT_AMOUNT = 'O valor está errado';
const SCAM = 'Caí em um golpe';

const TOPICS_BY_TYPE = {
  atm: ['O dinheiro não saiu do caixa', INCORRECT_AMOUNT, NOT_RECOGNISED],
  bill: ['A conta continua em aberto', SCAM, NOT_RECOGNISED],
  card: ['Cobraram duas vezes', INCORRECT_AMOUNT, NOT_RECOGNISED],
  fuel: ['Os litros ou o valor estão errados', 'O cashback está errado', NOT_RECOGNISED],
  pix_in: ['Não sei quem enviou', INCORRECT_AMOUNT],
  pix_out: ['O dinheiro não chegou', SCAM, NOT_RECOGNISED],
};

export function listProblemTopics(transactionType) {
  return [...(TOPICS_BY_TYPE[transactionType] ?? [INCORRECT_AMOUNT]), OTHER_TOPIC];
}
