import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';

import { capitaliseText } from './text';

dayjs.extend(customParseFormat);
dayjs.extend(utc);
dayjs.locale('pt-br');

// Brasília has no daylight saving time, and dayjs's timezone plugin is unreliable on Hermes.
const BRASILIA_HOURS_BEHIND_UTC = 3;
const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const DISPLAY_DATE_FORMAT = 'DD/MM/YYYY';
const dayNamesByOffset = { '-1': 'ontem', 0: 'hoje', 1: 'amanhã' };

/** Returns a dayjs value whose fields read as Brasília's wall clock. Use it for display only. */
export function toBrasiliaTime(instant) {
  return dayjs.utc(instant).subtract(BRASILIA_HOURS_BEHIND_UTC, 'hour');
}

export function toCalendarDate(instant) {
  return toBrasiliaTime(instant).format(CALENDAR_DATE_FORMAT);
}

export function formatTime(instant) {
  return toBrasiliaTime(instant).format('HH:mm');
}

export function formatDate(instant) {
  return toBrasiliaTime(instant).format(DISPLAY_DATE_FORMAT);
}

export function formatDateTime(instant) {
  return toBrasiliaTime(instant).format(`${DISPLAY_DATE_FORMAT} [às] HH:mm:ss`);
}

export function formatCalendarDate(calendarDate) {
  return dayjs.utc(calendarDate).format(DISPLAY_DATE_FORMAT);
}

export function formatMonthName(calendarMonth) {
  return dayjs.utc(calendarMonth).format('MMMM');
}

export function formatMonthAbbreviation(calendarMonth) {
  return dayjs.utc(calendarMonth).format('MMM');
}

/** Converts "14/03/1984" to "1984-03-14". Returns null when `text` is not a real date. */
export function parseTypedDate(text) {
  const date = dayjs.utc(text, DISPLAY_DATE_FORMAT, true);
  return date.isValid() ? date.format(CALENDAR_DATE_FORMAT) : null;
}

function compareWithToday(calendarDate, now) {
  const date = dayjs.utc(calendarDate);
  const today = dayjs.utc(toCalendarDate(now));
  return {
    date,
    dayName: dayNamesByOffset[date.diff(today, 'day')],
    isCurrentYear: date.year() === today.year(),
  };
}

export function formatRelativeDay(instant, now) {
  const { date, dayName, isCurrentYear } = compareWithToday(toCalendarDate(instant), now);
  return dayName ?? date.format(isCurrentYear ? 'DD/MM' : DISPLAY_DATE_FORMAT);
}

export function formatRelativeDateTime(instant, now) {
  return `${formatRelativeDay(instant, now)} às ${formatTime(instant)}`;
}

export function formatDayHeading(calendarDate, now) {
  const { date, dayName, isCurrentYear } = compareWithToday(calendarDate, now);
  const format = isCurrentYear ? 'dddd, D [de] MMMM' : 'D [de] MMMM [de] YYYY';
  return capitaliseText(dayName ?? date.format(format).replace('-feira', ''));
}

export function formatAge(instant, now) {
  const countElapsed = (unit) => dayjs.utc(now).diff(dayjs.utc(instant), unit);
  if (countElapsed('minute') < 1) return 'agora';
  if (countElapsed('hour') < 1) return `há ${countElapsed('minute')} min`;
  if (countElapsed('day') < 1) return `há ${countElapsed('hour')} h`;
  return countElapsed('day') === 1 ? 'há 1 dia' : `há ${countElapsed('day')} dias`;
}

/** Formats a duration under one hour as mm:ss. */
export function formatCountdown(seconds) {
  return dayjs.unix(seconds).utc().format('mm:ss');
}

export function getGreeting(now = Date.now()) {
  const hour = toBrasiliaTime(now).hour();
  if (hour < 5 || hour >= 18) return 'Boa noite';
  return hour < 12 ? 'Bom dia' : 'Boa tarde';
}

export function getDayPeriod(now = Date.now()) {
  const hour = toBrasiliaTime(now).hour();
  if (hour < 5 || hour >= 19) return 'night';
  if (hour < 8) return 'dawn';
  return hour < 16 ? 'day' : 'dusk';
}
