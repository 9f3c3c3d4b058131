import { hash } from 'node:crypto';

import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

import { POPULAR_BANKS } from './banks.js';

/** The payees of the seed and of the sample codes. */
export const NAMED_RECIPIENTS = {
  tyreShop: { key: '12ABC34501DE35', name: 'Borracharia 163 Ltda', document: '12ABC34501DE35' },
  restaurant: {
    key: 'pix@paradadoipe.example',
    name: 'Restaurante Parada do Ipê',
    document: '45723174000110',
  },
  son: { key: '+5566999120471', name: 'Lucas Oliveira Prado' },
  mechanic: { key: 'valdir.mecanico@example.com', name: 'Valdir Antunes Rocha' },
};

const FIRST_NAMES = ['Antônio', 'Cláudia', 'Geraldo', 'Josefa', 'Márcio', 'Rosângela', 'Vanderlei'];
const SURNAMES = ['Almeida', 'Barbosa', 'Cardoso', 'Dias', 'Gonçalves', 'Macedo', 'Teixeira'];

function findCpfWithPrefix(prefix) {
  const candidates = Array.from({ length: 100 }, (_, index) => `${prefix * 100 + index}`);
  return candidates.find((cpf) => isValidCpf(cpf));
}

/** Returns an invented account for `key`, the same one each time. Only a CNPJ key is a company's. */
export function buildRecipient({ key, keyType }) {
  const digest = hash('sha256', key, 'buffer');
  const selectItem = (items, byteIndex) => items[digest[byteIndex] % items.length];
  const surnames = `${selectItem(SURNAMES, 0)} ${selectItem(SURNAMES, 1)}`;
  const generatedCpf = findCpfWithPrefix(400_000_000 + digest.readUIntBE(4, 3));
  const {
    name = keyType === 'cnpj' ? `${surnames} Ltda` : `${selectItem(FIRST_NAMES, 2)} ${surnames}`,
    document = ['cpf', 'cnpj'].includes(keyType) ? key : generatedCpf,
  } = Object.values(NAMED_RECIPIENTS).find((recipient) => recipient.key === key) ?? {};
  const bank = selectItem(POPULAR_BANKS, 3);
  return {
    name,
    document,
    institution: bank.name,
    ispb: bank.ispb,
    branch: String(1000 + digest[7]),
    accountNumber: String(digest.readUIntBE(8, 3)),
    accountType: 'checking',
  };
}
