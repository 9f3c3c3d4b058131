import { groupCharacters, maskDate, maskPhone, maskPlate, maskTaxId } from '../masks';

test.each([
  ['66900000142', '(66) 90000-0142'],
  ['+55 66 90000-0142', '(66) 90000-0142'],
  ['5566900000142', '(66) 90000-0142'],
  ['066 90000 0142', '(66) 90000-0142'],
  ['55900000142', '(55) 90000-0142'],
  ['(55) 90000-01429', '(55) 90000-0142'],
])('masks the phone number %s as %s', (text, expected) => {
  expect(maskPhone(text)).toBe(expected);
});

test.each([
  ['14031984', '14/03/1984'],
  ['140', '14/0'],
  ['1/3/1984', '01/03/1984'],
  ['14.03.1984', '14/03/1984'],
])('masks the date %s as %s', (text, expected) => {
  expect(maskDate(text)).toBe(expected);
});

test.each([
  ['12345678909', '123.456.789-09'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
])('masks the tax id %s as %s', (text, expected) => {
  expect(maskTaxId(text)).toBe(expected);
});

test('normalises a plate to upper case without separators', () => {
  expect(maskPlate(' qca-4d21 ')).toBe('QCA4D21');
});

test('groups characters with no trailing space', () => {
  expect(groupCharacters('482179305561')).toBe('4821 7930 5561');
});
