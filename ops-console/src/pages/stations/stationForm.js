import { string } from 'yup';

import { formatCents } from '../../utils/numbers';
import { locationSchema } from '../locations/locationForm';

const MAX_CASHBACK_RATE = 10;

export const PRICE_NUMBER_FORMATS = { dieselS10Cents: 'amount', dieselS500Cents: 'amount' };

export const CASHBACK_RATE_OPTIONS = Object.fromEntries(
  Array.from({ length: MAX_CASHBACK_RATE + 1 }, (_, rate) => [rate, formatCents(rate)]),
);

export const stationSchema = locationSchema.shape({
  cnpj: string().trim().required('Informe o CNPJ.'),
});
