import { isValidLicensePlate } from '@brazilian-utils/brazilian-utils/is-valid-license-plate';
import { boolean, number, object, string } from 'yup';

import { formatNumber, parseWholeQuantity } from '../../utils/units';

function createQuantitySchema({ min, max, unit, requiredMessage }) {
  const rangeMessage = `Informe de ${formatNumber(min)} a ${formatNumber(max)} ${unit}.`;
  return number()
    .transform((_value, text) => parseWholeQuantity(text))
    .typeError('Use só números.')
    .required(requiredMessage)
    .min(min, rangeMessage)
    .max(max, rangeMessage);
}

export const truckSchema = object({
  plate: string()
    .transform((plate) => plate || undefined)
    .test(
      'plate',
      'Confira a placa. Exemplo: ABC1D23 ou ABC1234',
      (plate) => !plate || isValidLicensePlate(plate),
    ),
  tankLitres: createQuantitySchema({
    min: 20,
    max: 3000,
    unit: 'litros',
    requiredMessage: 'Informe quantos litros cabem.',
  }),
  fuelType: string(),
});

export const odometerReadingSchema = object({
  odometerKm: createQuantitySchema({
    min: 0,
    max: 9_999_999,
    unit: 'km',
    requiredMessage: 'Informe a quilometragem do painel.',
  }),
  isFullTank: boolean(),
});
