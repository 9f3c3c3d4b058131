const ASCENDING_DIGITS = '012345678901234';
const DESCENDING_DIGITS = '987654321098765';

function listBirthDatePins(birthDate) {
  const [year, month, day] = birthDate.split('-');
  const shortYear = year.slice(2);
  return [day + month + shortYear, month + day + shortYear, shortYear + month + day, month + year];
}

/**
 * Returns why the server would refuse `pin`, or null. Checking here spares the driver an upload.
 *
 * @param {string} pin
 * @param {string} [birthDate] In the form YYYY-MM-DD.
 */
export function findPinWeakness(pin, birthDate) {
  if (new Set(pin).size === 1) {
    return 'Não use todos os números iguais.';
  }
  if (ASCENDING_DIGITS.includes(pin) || DESCENDING_DIGITS.includes(pin)) {
    return 'Não use números em sequência.';
  }
  if (birthDate && listBirthDatePins(birthDate).includes(pin)) {
    return 'Não use sua data de nascimento.';
  }
  return null;
}
