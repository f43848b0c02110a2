import { createTestBlePrinter } from '@test/printing/createTestBlePrinter';
import { buildLabelBitmap } from '@test/printing/labelBitmaps';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { tsplProtocol } from '../languages/tspl';

const JOB = { printerId: 'printer-1', language: 'tspl', bitmap: buildLabelBitmap('B1-001') };
const JOB_BYTES = tsplProtocol.encodeLabel(JOB.bitmap);

function getLargestChunkSize(manager) {
  return Math.max(...manager.receivedChunks.map((chunk) => chunk.length));
}

async function runWithTimers(operation) {
  await Promise.allSettled([operation, vi.runAllTimersAsync()]);
  return operation;
}

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

describe('writing', () => {
  it.each([
    ['a 23-byte MTU', 23, 20],
    ['a 512-byte MTU', 512, 180],
    ['a refused MTU request', null, 20],
  ])('sends the whole label with %s', async (_description, maxMtu, expectedChunkSize) => {
    const { printer, manager } = createTestBlePrinter({ maxMtu });

    await runWithTimers(printer.printLabel(JOB));

    expect(getLargestChunkSize(manager)).toBe(expectedChunkSize);
    expect(manager.getReceivedBytes()).toEqual(JOB_BYTES);
  });

  it('prints to a printer that does not acknowledge writes', async () => {
    const { printer, manager } = createTestBlePrinter({ acknowledgesWrites: false });

    await runWithTimers(printer.printLabel(JOB));

    expect(manager.getReceivedBytes()).toEqual(JOB_BYTES);
  });

  it('sends simultaneous jobs one after the other over one connection', async () => {
    const { printer, manager } = createTestBlePrinter();
    const secondJob = { ...JOB, bitmap: buildLabelBitmap('B1-002') };

    await runWithTimers(Promise.all([printer.printLabel(JOB), printer.printLabel(secondJob)]));

    const expectedBytes = [...JOB_BYTES, ...tsplProtocol.encodeLabel(secondJob.bitmap)];
    expect([...manager.getReceivedBytes()]).toEqual(expectedBytes);
    expect(manager.connectionCount).toBe(1);
  });

  it('times out when a write is never acknowledged', async () => {
    const { printer } = createTestBlePrinter({ isStalled: true });

    const printing = runWithTimers(printer.printLabel(JOB));

    await expect(printing).rejects.toMatchObject({ code: 'connectionLost' });
  });
});

describe('connection', () => {
  it('reports a disconnect mid-label', async () => {
    const { printer } = createTestBlePrinter({ disconnectAtChunkCount: 10 });

    const printing = runWithTimers(printer.printLabel(JOB));

    await expect(printing).rejects.toMatchObject({ code: 'connectionLost' });
  });

  it('pads out an interrupted bitmap before it sends the label again', async () => {
    const { printer, manager } = createTestBlePrinter({ disconnectAtChunkCount: 10 });
    await runWithTimers(printer.printLabel(JOB)).catch(() => undefined);
    manager.receivedChunks = [];

    await runWithTimers(printer.printLabel(JOB));

    const lineFeeds = Array(JOB_BYTES.length).fill(0x0a);
    expect([...manager.getReceivedBytes()]).toEqual([...lineFeeds, ...JOB_BYTES]);
  });

  it('reconnects when the link dropped between labels', async () => {
    const { printer, manager } = createTestBlePrinter();
    await printer.connectPrinter(JOB.printerId);
    manager.isConnected = false;

    await runWithTimers(printer.printLabel(JOB));

    expect(manager.getReceivedBytes()).toEqual(JOB_BYTES);
  });

  it('disconnects from an idle printer so that another phone can use it', async () => {
    const { printer, manager } = createTestBlePrinter();
    await printer.connectPrinter(JOB.printerId);

    await vi.advanceTimersByTimeAsync(5_000);

    expect(manager.isConnected).toBe(false);
  });

  it('times out when the printer is out of range', async () => {
    const { printer } = createTestBlePrinter({ isInRange: false });

    const printing = runWithTimers(printer.printLabel(JOB));

    await expect(printing).rejects.toMatchObject({ code: 'unreachable' });
  });

  it('refuses and disconnects a device that has no printer service', async () => {
    const batteryServiceUuid = '0000180f-0000-1000-8000-00805f9b34fb';
    const { printer, manager } = createTestBlePrinter({ serviceUuid: batteryServiceUuid });

    const connecting = printer.connectPrinter('headset-1');

    await expect(connecting).rejects.toMatchObject({ code: 'unsupportedDevice' });
    expect(manager.isConnected).toBe(false);
  });
});

describe('status', () => {
  it.each([
    ['zpl', ['\x02030', ',1,0,0245,000,0,0,0,']],
    ['tspl', ['\x04']],
    ['escpos', ['\x72']],
  ])('sends no %s label when the paper is out', async (language, statusNotifications) => {
    const { printer, manager } = createTestBlePrinter({ statusNotifications });

    const printing = printer.printLabel({ ...JOB, language });

    await expect(printing).rejects.toMatchObject({ code: 'paperOut' });
    expect(manager.receivedChunks).toEqual([]);
  });

  it('prints once paper is loaded', async () => {
    const { printer, manager } = createTestBlePrinter({ statusNotifications: ['\x04'] });
    await printer.printLabel(JOB).catch(() => undefined);
    manager.statusNotifications = ['\x00'];

    await printer.printLabel(JOB);

    expect(manager.getReceivedBytes()).toEqual(JOB_BYTES);
  });

  it('reports a printer that has stopped answering as not ready', async () => {
    const { printer, manager } = createTestBlePrinter({
      statusNotifications: ['\x02030,0,0,0245'],
    });
    await printer.printLabel({ ...JOB, language: 'zpl' });
    manager.statusNotifications = [];

    const printing = runWithTimers(printer.printLabel({ ...JOB, language: 'zpl' }));

    await expect(printing).rejects.toMatchObject({ code: 'notReady' });
  });
});
