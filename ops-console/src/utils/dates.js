import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

const toBrasiliaTime = (instant) => dayjs(instant).tz('America/Sao_Paulo');

export const formatDate = (instant) => toBrasiliaTime(instant).format('DD/MM/YYYY');

export const formatDateTime = (instant) => toBrasiliaTime(instant).format('DD/MM/YYYY [às] HH:mm');

export const formatCalendarDate = (calendarDate) => dayjs(calendarDate).format('DD/MM/YYYY');

export const formatDayAndMonth = (calendarDate) => dayjs(calendarDate).format('DD/MM');

/** Returns the time since `instant` in its largest whole unit: "há 42 min", "há 2 dias". */
export function formatAge(instant) {
  const countElapsed = (unit) => dayjs().diff(instant, unit);
  if (countElapsed('minute') < 1) return 'agora';
  if (countElapsed('hour') < 1) return `há ${countElapsed('minute')} min`;
  if (countElapsed('day') < 1) return `há ${countElapsed('hour')} h`;
  return countElapsed('day') === 1 ? 'há 1 dia' : `há ${countElapsed('day')} dias`;
}

/** Returns the `dayCount` Brasília days that end today. */
export function getRecentPeriod(dayCount) {
  const to = toBrasiliaTime(Date.now()).format(CALENDAR_DATE_FORMAT);
  const firstDay = dayjs(to).subtract(dayCount - 1, 'day');
  return { from: firstDay.format(CALENDAR_DATE_FORMAT), to };
}
