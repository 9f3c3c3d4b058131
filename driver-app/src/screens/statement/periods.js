import { object, string } from 'yup';

import { formatCalendarDate, parseTypedDate, toBrasiliaTime } from '../../utils/dates';

/** @typedef {{ label: string, startDate: string, endDate: string }} Period */

function buildPeriod(label, firstDay, lastDay) {
  return { label, startDate: firstDay.format('YYYY-MM-DD'), endDate: lastDay.format('YYYY-MM-DD') };
}

/** @returns {Period} The last `dayCount` days, today included. */
export function buildRecentPeriod(dayCount, now) {
  const today = toBrasiliaTime(now);
  return buildPeriod(`Últimos ${dayCount} dias`, today.subtract(dayCount - 1, 'day'), today);
}

/** @returns {Period[]} */
export function listPresetPeriods(now) {
  const today = toBrasiliaTime(now);
  const lastMonth = today.subtract(1, 'month');
  const lastYear = today.subtract(1, 'year');
  return [
    buildRecentPeriod(7, now),
    buildRecentPeriod(30, now),
    buildRecentPeriod(90, now),
    buildPeriod('Este mês', today.startOf('month'), today),
    buildPeriod('Mês passado', lastMonth.startOf('month'), lastMonth.endOf('month')),
    buildPeriod('Ano passado', lastYear.startOf('year'), lastYear.endOf('year')),
  ];
}

export function formatDateRange({ startDate, endDate }) {
  return `${formatCalendarDate(startDate)} a ${formatCalendarDate(endDate)}`;
}

/** Also accepts a two-digit year: "08/01/27". */
function parsePeriodDate(text = '') {
  return parseTypedDate(text.replace(/^(\d\d\/\d\d)\/(\d\d)$/, '$1/20$2'));
}

/** @returns {Period} */
export function parseTypedPeriod({ startText, endText }) {
  const dates = { startDate: parsePeriodDate(startText), endDate: parsePeriodDate(endText) };
  return { label: formatDateRange(dates), ...dates };
}

const isInOrder = (firstDate, secondDate) => !firstDate || !secondDate || firstDate <= secondDate;

const dateSchema = string().test('date', 'Confira dia, mês e ano.', (text) =>
  Boolean(parsePeriodDate(text)),
);

export function createPeriodSchema(today) {
  return object({
    startText: dateSchema.test('past', 'Essa data ainda não chegou.', (text) =>
      isInOrder(parsePeriodDate(text), today),
    ),
    endText: dateSchema.test('order', 'O fim não pode ser antes do início.', (text, { parent }) =>
      isInOrder(parsePeriodDate(parent.startText), parsePeriodDate(text)),
    ),
  });
}
