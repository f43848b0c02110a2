import { describe, expect, it } from 'vitest';
import { parseMeasurement, parseTolerance } from './parseMeasurement';

describe('parseMeasurement', () => {
  it.each([
    ['50.6', '50.6'],
    ['51,5', '51.5'],
    ['050.50', '50.5'],
    ['50.', '50'],
    ['.5', '0.5'],
    ['৫০.৫', '50.5'],
    ['٥٠٫٥', '50.5'],
    ['၅၀.၅', '50.5'],
    ['23 3/8', '23.375'],
    ['23  3/8', '23.375'],
    ['23-3/8', '23.375'],
    ['23⅜', '23.375'],
    ['21¹¹⁄₁₆', '21.6875'],
    ['1/2', '0.5'],
  ])('parses %s as %s', (text, value) => {
    expect(parseMeasurement(text)).toEqual({ status: 'valid', value });
  });

  it.each(['', '  '])('treats %j as unmeasured', (text) => {
    expect(parseMeasurement(text)).toEqual({ status: 'blank' });
  });

  it.each([
    ['0', 'not_positive'],
    ['0.0', 'not_positive'],
    ['-3', 'not_positive'],
    ['1/0', 'invalid_fraction'],
    ['211/8', 'invalid_fraction'],
    ['8901234567890', 'too_large'],
    ['20 1/3', 'too_precise'],
    ['B1-001', 'not_a_number'],
    ['1e2', 'not_a_number'],
    ['1.2.3', 'not_a_number'],
  ])('rejects %s as %s', (text, reason) => {
    expect(parseMeasurement(text)).toEqual({ status: 'invalid', reason });
  });
});

describe('parseTolerance', () => {
  it.each(['1/2', '±½', '+/- 0,5', '+0.5', '-1/2', '−.5'])('parses %s as 0.5', (text) => {
    expect(parseTolerance(text)).toEqual({ status: 'valid', value: '0.5' });
  });

  it('accepts zero', () => {
    expect(parseTolerance('-0')).toEqual({ status: 'valid', value: '0' });
  });
});
