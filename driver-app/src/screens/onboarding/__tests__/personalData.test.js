import { personalDataSchema } from '../personalData';

const validateField = (name, value) => () =>
  personalDataSchema.validateSyncAt(name, { [name]: value });

// 23:30 on 8 January in Brasília, when the UTC date is already the 9th.
beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-09T02:30:00Z') }));
afterEach(() => jest.useRealTimers());

test('accepts someone who turns 18 today in Brasília', () => {
  expect(validateField('birthDate', '08/01/2009')).not.toThrow();
});

test('refuses someone who turns 18 tomorrow in Brasília', () => {
  expect(validateField('birthDate', '09/01/2009')).toThrow('É preciso ter 18 anos ou mais.');
});

test.each(['31/02/1984', '14/03/84', '14/03/1884', '14/03/2084'])('refuses the date %s', (date) => {
  expect(validateField('birthDate', date)).toThrow('Confira a data.');
});

test.each(["Joana D'Ávila", 'João Conceição-Araújo', ' Zé  Sá '])(
  'accepts the name "%s"',
  (name) => {
    expect(validateField('name', name)).not.toThrow();
  },
);

test('asks for a surname', () => {
  expect(validateField('name', 'Marta ')).toThrow('Digite nome e sobrenome.');
});

test.each(['123.456.789-00', '111.111.111-11', '020.596'])('refuses the CPF %s', (cpf) => {
  expect(validateField('cpf', cpf)).toThrow('CPF inválido.');
});
