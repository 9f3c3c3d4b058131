export const CARD_KIND_LABELS = { virtual: 'Virtual', physical: 'Físico' };
