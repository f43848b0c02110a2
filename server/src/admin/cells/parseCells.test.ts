import { describe, expect, it } from 'vitest';
import { parseBoolean, parseLanguage } from './parseChoice';
import { createDateParser } from './parseDate';
import { parseTargetLength, parseToleranceRange } from './parseLength';
import { createIntegerParser, parseCoordinate } from './parseNumber';
import { parseCode, parseSize, parseText } from './parseText';
import { parseTime } from './parseTime';

describe('text cells', () => {
  it('composes accents and joins wrapped lines', () => {
    expect(parseText('Pique\u0301\n polo\u00a0shirt')).toBe('Piqué polo shirt');
  });

  it.each([
    ['8.90123E+12', 'long number that the spreadsheet rounded'],
    [1234567890123450000, 'long number that the spreadsheet rounded'],
    ['#N/A', 'spreadsheet error'],
    ['B\u001b1', 'control character'],
    ['B\ufffd1', 'damaged character'],
    ['B'.repeat(257), 'the limit is 256'],
  ])('refuses a damaged code (%#)', (cell, expectedMessage) => {
    expect(() => parseCode(cell)).toThrow(expectedMessage);
  });

  it('reads a 13-digit number cell as a code', () => {
    expect(parseCode(8901234567890)).toBe('8901234567890');
  });

  it.each(['04-Mar', '3/4/2027', '2027-03-04', new Date('2027-03-04')])(
    'refuses a size that became the date %s',
    (cell) => {
      expect(() => parseSize(cell)).toThrow('turned into a date');
    },
  );
});

describe('choice cells', () => {
  it('reads yes and no in their usual spellings', () => {
    expect(['TRUE', 'Yes', 1, 'n', 0].map(parseBoolean)).toEqual([true, true, true, false, false]);
  });

  it('reads a language by code, locale or name', () => {
    expect(['BN', 'bn-BD', 'Bangla', 'বাংলা'].map(parseLanguage)).toEqual(['bn', 'bn', 'bn', 'bn']);
  });

  it('lists the choices for an unknown value', () => {
    expect(() => parseLanguage('fr')).toThrow('must be one of en, ar, bn');
  });
});

describe('number cells', () => {
  const range = { min: 0, max: 1_000_000 };

  it.each([
    '1200',
    '1,200',
    '1.200',
    '1\u00a0200',
    '1200.0',
    '1,200.00',
    '১২০০',
    '1,200 pcs',
    1200,
  ])('reads %s as 1200', (cell) => {
    expect(createIntegerParser(range, [cell])(cell)).toBe(1200);
  });

  it.each(['12.5', '-3', '12 dozen', '1,20', '1000001', '0x10', 1.234])('refuses %s', (cell) => {
    expect(() => createIntegerParser(range, [cell])(cell)).toThrow(
      'whole number from 0 to 1000000',
    );
  });

  it('refuses 12.000 when it is ambiguous', () => {
    expect(() => createIntegerParser(range, ['12.000'])('12.000')).toThrow('12 or 12000');
  });

  it('reads 1,000 as a thousand beside 800', () => {
    expect(createIntegerParser(range, ['800', '1,000'])('1,000')).toBe(1000);
  });

  it('reads 12.000 as 12 when 12000 is out of range', () => {
    expect(createIntegerParser({ min: 1, max: 999 }, ['12.000'])('12.000')).toBe(12);
  });

  it('never reads 1,000 as 1', () => {
    expect(() => createIntegerParser({ min: 1, max: 999 }, ['1,000'])('1,000')).toThrow(
      'up to 999',
    );
  });

  it.each(['0.25', '0,25', '25%', '2.5E-1', 0.25])('reads the coordinate %s', (cell) => {
    expect(parseCoordinate(cell)).toBe(0.25);
  });

  it('refuses a coordinate in pixels', () => {
    expect(() => parseCoordinate('250')).toThrow('from 0 to 1');
  });
});

describe('time cells', () => {
  it.each([
    ['8:00', '08:00'],
    ['17.30', '17:30'],
    ['0830', '08:30'],
    ['5:30:00 PM', '17:30'],
    ['12 am', '00:00'],
    ['24:00', '00:00'],
    [0.75, '18:00'],
    [new Date('1899-12-30T07:59:59.999Z'), '08:00'],
  ])('reads %s as %s', (cell, expectedTime) => {
    expect(parseTime(cell)).toBe(expectedTime);
  });

  it.each(['25:00', '8:75', '13:00 PM', '8.5', 'noon'])('refuses %s', (cell) => {
    expect(() => parseTime(cell)).toThrow('time of day');
  });
});

describe('date cells', () => {
  it.each([
    '2027-01-31',
    '2027/1/31',
    '31.01.2027',
    '1/31/27',
    '31-Jan-27',
    'January 31, 2027',
    '20270131',
    '2027-01-31 00:00:00',
    '2027年1月31日',
    46418,
    new Date('2027-01-31'),
  ])('reads %s', (cell) => {
    expect(createDateParser([cell])(cell)).toBe('2027-01-31');
  });

  it('lists both interpretations of an ambiguous 03/04/2027', () => {
    expect(() => createDateParser(['03/04/2027'])('03/04/2027')).toThrow(
      'is ambiguous: it can mean 2027-04-03 (day first) or 2027-03-04 (month first)',
    );
  });

  it('takes the order from another date of the column', () => {
    expect(createDateParser(['03/04/2027', '25/04/2027'])('03/04/2027')).toBe('2027-04-03');
  });

  it('takes no order from a column that has both', () => {
    const parseDate = createDateParser(['04/25/2027', '25/04/2027']);

    expect(() => parseDate('03/04/2027')).toThrow('is ambiguous');
  });

  it('takes the order from the option', () => {
    expect(createDateParser([], 'month-first')('03/04/2027')).toBe('2027-03-04');
  });

  it.each(['2027-02-30', '31/13/2027', 'tomorrow', '2027-01-30T18:00:00Z'])(
    'refuses %s',
    (cell) => {
      expect(() => createDateParser([cell])(cell)).toThrow('must be a date');
    },
  );
});

describe('length cells', () => {
  it.each(['1/2', '±½', '+/- 0,5', '0.5 cm', '1/2"', '5E-01', 0.5])(
    'reads the tolerance %s',
    (cell) => {
      expect(parseToleranceRange(cell)).toEqual({ minus: '0.5', plus: '0.5' });
    },
  );

  it.each(['-1/4 / +1/2', '+0.5/-0.25', '+½ −¼'])('reads the unequal tolerance %s', (cell) => {
    expect(parseToleranceRange(cell)).toEqual({ minus: '0.25', plus: '0.5' });
  });

  it('refuses a tolerance with one sign', () => {
    expect(() => parseToleranceRange('+0.5')).toThrow('only one direction');
  });

  it("hides the binary rounding of a grading formula's result", () => {
    expect(parseTargetLength(50.1 + 1.2)).toBe('51.3');
  });

  it('refuses a mixed number that lost its space', () => {
    expect(() => parseTargetLength('211/8')).toThrow('as in 21 1/8');
  });
});
