export const DEFAULT_FUEL_TYPE = 'diesel_s10';

export const FUEL_TYPE_LABELS = {
  diesel_s10: 'Diesel S10',
  diesel_s500: 'Diesel S500',
  other: 'Outro produto',
};

export const DIESEL_OPTIONS = ['diesel_s10', 'diesel_s500'].map((value) => ({
  value,
  label: FUEL_TYPE_LABELS[value],
}));
