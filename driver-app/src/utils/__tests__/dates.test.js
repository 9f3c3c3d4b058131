import {
  formatAge,
  formatCountdown,
  formatDateTime,
  formatDayHeading,
  formatMonthName,
  formatRelativeDay,
  getGreeting,
  parseTypedDate,
} from '../dates';

const NOW = '2027-01-08T12:00:00Z';

test('formats an instant in Brasília time', () => {
  expect(formatDateTime('2027-01-08T01:48:12Z')).toBe('07/01/2027 às 22:48:12');
});

test.each([
  ['2027-01-08T03:00:00Z', 'hoje'],
  ['2027-01-08T02:59:59Z', 'ontem'],
  ['2027-01-09T03:00:00Z', 'amanhã'],
  ['2027-01-02T12:00:00Z', '02/01'],
  ['2026-12-30T12:00:00Z', '30/12/2026'],
])('formats the day of %s as %s', (instant, expected) => {
  expect(formatRelativeDay(instant, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08', 'Hoje'],
  ['2027-01-06', 'Quarta, 6 de janeiro'],
  ['2026-12-30', '30 de dezembro de 2026'],
])('formats the heading of %s as %s', (calendarDate, expected) => {
  expect(formatDayHeading(calendarDate, NOW)).toBe(expected);
});

test.each([
  ['2027-01-08T12:00:30Z', 'agora'],
  ['2027-01-08T11:55:00Z', 'há 5 min'],
  ['2027-01-08T09:00:00Z', 'há 3 h'],
  ['2027-01-05T09:00:00Z', 'há 3 dias'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant, NOW)).toBe(expected);
});

test('names a calendar month in Portuguese', () => {
  expect(formatMonthName('2027-03')).toBe('março');
});

test('formats a countdown as minutes and seconds', () => {
  expect(formatCountdown(1721)).toBe('28:41');
});

test('greets by the hour in Brasília', () => {
  expect(getGreeting('2027-01-08T14:59:00Z')).toBe('Bom dia');
});

test.each([
  ['14/03/1984', '1984-03-14'],
  ['31/02/1984', null],
  ['14/03/84', null],
])('parses the typed date %s as %s', (text, expected) => {
  expect(parseTypedDate(text)).toBe(expected);
});
