import dayjs from 'dayjs';

// Dates are YYYY-MM-DD strings, which compare in calendar order.

const WEEKEND_DAY_INDEXES = [0, 6];

const countDaysUntil = (date, today) => dayjs(date).diff(today, 'day');

export function addToDate(date, count, unit) {
  return dayjs(date).add(count, unit).format('YYYY-MM-DD');
}

/** `calendar` is the one in a bill's lookup. */
export function isClearingDay(date, calendar) {
  return !WEEKEND_DAY_INDEXES.includes(dayjs(date).day()) && !calendar.holidays.includes(date);
}

export function getExecutionDate(date, calendar) {
  return isClearingDay(date, calendar)
    ? date
    : getExecutionDate(addToDate(date, 1, 'day'), calendar);
}

/** Formats `date` as "hoje", "amanhã" or "segunda, 11/01". */
export function formatBillDay(date, today) {
  const format = dayjs(date).isSame(today, 'year') ? 'dddd, DD/MM' : 'dddd, DD/MM/YYYY';
  const dayName = ['hoje', 'amanhã'][countDaysUntil(date, today)];
  return dayName ?? dayjs(date).format(format).replace('-feira', '');
}

/** Returns the `Tag` props that say how near `dueDate` is. */
export function getDueTag(dueDate, today) {
  const dayCount = countDaysUntil(dueDate, today);
  if (dayCount < -1) return { tone: 'warning', label: `Venceu há ${-dayCount} dias` };
  if (dayCount === -1) return { tone: 'warning', label: 'Venceu ontem' };
  if (dayCount <= 1) return { tone: 'accent', label: `Vence ${formatBillDay(dueDate, today)}` };
  return { tone: 'neutral', label: `Vence em ${dayCount} dias` };
}
