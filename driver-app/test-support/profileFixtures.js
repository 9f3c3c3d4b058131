export const PROFILE = {
  name: 'Marta Oliveira Prado',
  cpf: '02059650593',
  birthDate: '1984-03-14',
  phone: '+5565999425847',
  email: 'marta@example.com',
  address: {
    cep: '78700000',
    street: 'Rua das Araras',
    number: '120',
    complement: null,
    district: 'Centro',
    city: 'Rondonópolis',
    uf: 'MT',
  },
  mutedCategories: [],
  createdAt: '2026-10-11T13:20:00Z',
};
