import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { ScannerTextBuffer } from './ScannerTextBuffer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('reads two codes 20 ms apart when the field was not cleared between them', () => {
  const buffer = new ScannerTextBuffer();

  const firstCodes = buffer.submitCodes('P001');
  buffer.expectClear();
  vi.advanceTimersByTime(20);
  buffer.readCodes('P001P0');

  expect([...firstCodes, ...buffer.submitCodes('P001P002')]).toEqual(['P001', 'P002']);
});

it('reads a whole code that starts with the previous code after the field was cleared', () => {
  const buffer = new ScannerTextBuffer();
  buffer.submitCodes('B1');
  buffer.expectClear();

  vi.advanceTimersByTime(1000);

  expect(buffer.submitCodes('B1-001')).toEqual(['B1-001']);
});

it.each(['\r', '\n', '\r\n', '\t'])('ends a code at %j inside the text', (terminator) => {
  const result = new ScannerTextBuffer().readCodes(`P001${terminator}P0`);

  expect(result).toEqual({ codes: ['P001'], remainder: 'P0' });
});

it('ignores the Enter that follows a terminator', () => {
  const buffer = new ScannerTextBuffer();
  buffer.readCodes('P001\t');

  expect(buffer.submitCodes('P001\t')).toEqual([]);
});
