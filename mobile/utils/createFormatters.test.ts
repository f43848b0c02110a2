import { MINUTE_MS } from '@topstitch/domain';
import { expect, it } from 'vitest';
import { createI18n } from '@/locales/i18n';
import { createFormatters } from './createFormatters';

function createYangonFormatters(language = 'en', direction = 'ltr') {
  return createFormatters({
    t: createI18n(language).getFixedT(null, 'common'),
    language,
    direction,
    utcOffsetMinutes: 390,
    currentDate: '2026-07-14',
  });
}

it.each([
  ['2026-07-13T17:45Z', '00:15'],
  ['2026-07-13T17:15Z', 'Jul 13 23:45'],
])("formats %s in the factory's time zone as %s", (time, expected) => {
  expect(createYangonFormatters().formatTime(time)).toBe(expected);
});

it.each([
  [-1, '0 min'],
  [60, '1 h'],
  [130, '2 h 10 min'],
  [1570, '1 d 2 h'],
])('formats a duration of %i minutes as %s', (minuteCount, expected) => {
  expect(createYangonFormatters().formatDuration(minuteCount * MINUTE_MS)).toBe(expected);
});

it.each([
  ['bn', '1,23,456'],
  ['tr', '123.456'],
])('groups ASCII digits as %s does', (language, expected) => {
  expect(createYangonFormatters(language).formatCount(123_456)).toBe(expected);
});

it("falls back to a name's original when the factory has no translation", () => {
  const defectType = { name: 'Open seam', translations: { tr: 'Açık dikiş' } };

  expect(
    ['tr', 'vi'].map((language) => createYangonFormatters(language).formatName(defectType)),
  ).toEqual(['Açık dikiş', 'Open seam']);
});

it('isolates each code in a right-to-left line', () => {
  expect(createYangonFormatters('ar', 'rtl').joinDetails('B1-001', null, '3-4')).toBe(
    '\u200f\u2068B1-001\u2069 · \u20683-4\u2069',
  );
});
