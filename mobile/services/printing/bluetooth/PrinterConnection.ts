import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Subscription } from 'react-native-ble-plx';
import { waitForDelay } from '../../waitForDelay';
import type { PrinterProtocol, PrinterStatus } from '../languages/printerProtocol';
import type { BleClient } from './bleClient';
import { closePrinterChannel, type PrinterChannel } from './printerChannel';
import { rejectOnTimeout } from './rejectOnTimeout';

const WRITE_TIMEOUT_MS = 5_000;
const STATUS_TIMEOUT_MS = 1_500;
/** Writes without a response have no flow control, and would overrun the printer's buffer. */
const UNACKNOWLEDGED_WRITE_DELAY_MS = 20;

/** An open link to one printer. */
export class PrinterConnection {
  private readonly statusSubscription: Subscription | null;
  private onNotification: ((bytes: Uint8Array) => void) | null = null;

  constructor(
    private readonly client: BleClient,
    private readonly channel: PrinterChannel,
  ) {
    this.statusSubscription = channel.reportsStatus ? this.subscribeToStatus() : null;
  }

  async isConnectedTo(printerId: string): Promise<boolean> {
    if (this.channel.printerId !== printerId) return false;
    return this.client.isDeviceConnected(printerId).catch(() => false);
  }

  async writeBytes(bytes: Uint8Array): Promise<void> {
    const { chunkSize } = this.channel;
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      const chunk = bytes.subarray(offset, offset + chunkSize);
      await rejectOnTimeout(this.writeChunk(chunk), WRITE_TIMEOUT_MS);
    }
  }

  /** Returns null when the printer does not answer. */
  async readStatus(protocol: PrinterProtocol): Promise<PrinterStatus | null> {
    if (!this.channel.reportsStatus) return null;
    const reportedStatus = new Promise<PrinterStatus>((resolve) => {
      let response: Uint8Array = new Uint8Array();
      this.onNotification = (bytes) => {
        response = concatBytes(response, bytes);
        const status = protocol.parseStatus(response);
        if (status) resolve(status);
      };
    });
    try {
      await this.writeBytes(protocol.statusQuery);
      return await rejectOnTimeout(reportedStatus, STATUS_TIMEOUT_MS).catch(() => null);
    } finally {
      this.onNotification = null;
    }
  }

  async closeConnection(): Promise<void> {
    this.statusSubscription?.remove();
    await closePrinterChannel(this.client, this.channel.printerId);
  }

  /** Ignores monitor errors: a lost link also fails the next write, which reports it. */
  private subscribeToStatus(): Subscription {
    const { printerId, profile } = this.channel;
    return this.client.monitorCharacteristicForDevice(
      printerId,
      profile.serviceUuid,
      profile.statusUuid,
      (_error, characteristic) => {
        if (characteristic?.value) this.onNotification?.(toByteArray(characteristic.value));
      },
    );
  }

  private async writeChunk(chunk: Uint8Array): Promise<void> {
    const { printerId, profile, acknowledgesWrites } = this.channel;
    const write = [
      printerId,
      profile.serviceUuid,
      profile.writeUuid,
      fromByteArray(chunk),
    ] as const;
    if (acknowledgesWrites) {
      await this.client.writeCharacteristicWithResponseForDevice(...write);
    } else {
      await this.client.writeCharacteristicWithoutResponseForDevice(...write);
      await waitForDelay(UNACKNOWLEDGED_WRITE_DELAY_MS);
    }
  }
}
