import { FakeBleManager, PRINTER_SERVICE_UUID } from '@test/printing/FakeBleManager';
import { afterEach, expect, it, vi } from 'vitest';
import { scanForDevices } from './scanForDevices';

const ZEBRA_UUID = '0000fe79-0000-1000-8000-00805f9b34fb';

function startScan(overrides = {}) {
  const manager = Object.assign(new FakeBleManager(), overrides);
  const controller = new AbortController();
  const devices = [];
  const scanning = scanForDevices(manager, (device) => devices.push(device), controller.signal);
  return { manager, controller, devices, scanning };
}

afterEach(() => {
  vi.useRealTimers();
});

it('reports named devices and printers, with the language of known families', async () => {
  const { controller, devices, scanning } = startScan({
    advertisements: [
      { id: '1', name: null, localName: 'XXZEJ1', serviceUUIDs: [ZEBRA_UUID] },
      { id: '2', name: null, localName: null, serviceUUIDs: [PRINTER_SERVICE_UUID] },
      { id: '3', name: 'Headset', localName: null, serviceUUIDs: null },
      { id: '4', name: null, localName: null, serviceUUIDs: null },
    ],
  });

  controller.abort();
  await scanning;

  expect(devices).toEqual([
    { id: '1', name: 'XXZEJ1', suggestedLanguage: 'zpl' },
    { id: '2', name: '2', suggestedLanguage: 'tspl' },
    { id: '3', name: 'Headset', suggestedLanguage: null },
  ]);
});

it("scans in Android's low-latency mode", async () => {
  const { manager, controller, scanning } = startScan();

  controller.abort();
  await scanning;

  expect(manager.scanMode).toBe(2);
});

it('stops scanning when aborted', async () => {
  const { manager, controller, scanning } = startScan();

  controller.abort();
  await scanning;

  expect(manager.isScanning).toBe(false);
});

it('stops scanning by itself', async () => {
  vi.useFakeTimers();
  const { manager } = startScan();

  await vi.runAllTimersAsync();

  expect(manager.isScanning).toBe(false);
});

it('reports that location services are off', async () => {
  const scanError = Object.assign(new Error('Location services are disabled'), { errorCode: 601 });

  const { scanning } = startScan({ scanError });

  await expect(scanning).rejects.toMatchObject({ code: 'locationOff' });
});
