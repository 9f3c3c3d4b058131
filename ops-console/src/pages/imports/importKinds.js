const LOCATION_FIELDS = ['name', 'address', 'highway', 'highwayKm', 'city', 'uf', 'lat', 'lng'];

/** Each label is also a header that the server matches, so the template needs no mapping. */
export const IMPORT_FIELD_LABELS = {
  cnpj: 'CNPJ',
  name: 'Nome',
  address: 'Endereço',
  highway: 'Rodovia',
  highwayKm: 'Km',
  city: 'Cidade',
  uf: 'UF',
  lat: 'Latitude',
  lng: 'Longitude',
  dieselS10: 'Diesel S10',
  dieselS500: 'Diesel S500',
  cashback: 'Cashback',
};

export const IMPORT_KINDS = {
  stations: {
    singularNoun: 'posto',
    pluralNoun: 'postos',
    parent: { to: '/stations', label: 'Postos' },
    fields: Object.keys(IMPORT_FIELD_LABELS),
    rules: {
      Colunas: 'Um posto novo precisa de CNPJ, nome, cidade, UF, latitude e longitude.',
      'Sem duplicar': 'Um CNPJ já cadastrado atualiza o posto. Células vazias mantêm o que existe.',
    },
    creationNote: 'Postos novos ficam inativos até terem os dois preços e uma chave de acesso.',
  },
  atms: {
    singularNoun: 'caixa',
    pluralNoun: 'caixas',
    parent: { to: '/atms', label: 'Caixas 24 horas' },
    fields: LOCATION_FIELDS,
    rules: {
      Colunas: 'Um caixa novo precisa de nome, cidade, UF, latitude e longitude.',
      'Sem duplicar': 'O mesmo nome na mesma posição atualiza o caixa já cadastrado.',
    },
    creationNote: 'Caixas novos aparecem no aplicativo assim que a importação termina.',
  },
};
