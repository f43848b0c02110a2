import { expect, it } from 'vitest';
import { matchesSearch } from './matchesSearch';

it.each([
  ['dut chi', 'Đứt chỉ'],
  ['IGNE', 'İğne deliği'],
  ['stitch skip', 'Skipped stitch'],
  ['সেলাই', 'খোলা সেলাই'],
])('matches %s to %s', (query, text) => {
  expect(matchesSearch(query, [text])).toBe(true);
});

it('requires every word of the query', () => {
  expect(matchesSearch('open stitch', ['Open seam'])).toBe(false);
});
