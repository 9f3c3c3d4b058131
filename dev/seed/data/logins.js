export const DEMO_DRIVER = {
  name: 'Marta Oliveira Prado',
  cpf: '31640875190',
  birthDate: '1981-03-17',
  phone: '(66) 99912-0163',
  email: 'marta@example.com',
  pin: '284617',
};

export const DEMO_STAFF = [
  { name: 'Ana Beatriz Souza', email: 'ana@trecho.example', role: 'admin' },
  { name: 'Carlos Eduardo Nunes', email: 'carlos@trecho.example', role: 'admin' },
  { name: 'Renata Lima Campos', email: 'renata@trecho.example', role: 'analyst' },
];
