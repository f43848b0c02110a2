import { createTestBlePrinter } from '@test/printing/createTestBlePrinter';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

it('reports a denied permission without creating the manager', async () => {
  const { printer, phone } = createTestBlePrinter();
  phone.isPermissionGranted = false;

  const connecting = printer.connectPrinter('printer-1');

  await expect(connecting).rejects.toMatchObject({ code: 'permissionDenied' });
  expect(phone.createdManagerCount).toBe(0);
});

it.each([
  ['Unauthorized', 'permissionDenied'],
  ['PoweredOff', 'bluetoothOff'],
  ['Unsupported', 'bluetoothUnsupported'],
])('reports the state %s as %s', async (state, expectedCode) => {
  const { printer } = createTestBlePrinter({ state });

  await expect(printer.connectPrinter('printer-1')).rejects.toMatchObject({ code: expectedCode });
});

it('connects after the user answers the iOS permission prompt', async () => {
  const { printer, manager } = createTestBlePrinter({ state: 'Unknown' });
  const connecting = printer.connectPrinter('printer-1');
  await vi.advanceTimersByTimeAsync(15_000);

  manager.emitState('PoweredOn');
  await connecting;

  expect(manager.isConnected).toBe(true);
});

it.each([
  ['Unauthorized', false],
  ['PoweredOff', true],
])('in the state %s, reports the permission as granted: %s', async (state, expected) => {
  const { printer } = createTestBlePrinter({ state });

  expect(await printer.hasPermission()).toBe(expected);
});
