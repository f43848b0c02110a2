import { PROTOCOLS_BY_LANGUAGE } from '../languages/protocolsByLanguage';
import { PrinterError, toPrinterError } from '../PrinterError';
import type { DiscoveredDevice, LabelPrinter, PrintJob } from '../types';
import type { BluetoothAdapter } from './BluetoothAdapter';
import { openPrinterChannel } from './printerChannel';
import { PrinterConnection } from './PrinterConnection';
import { scanForDevices } from './scanForDevices';

/** A printer accepts one phone at a time, and several tables may share it. */
const IDLE_DISCONNECT_DELAY_MS = 5_000;

/** State kept between jobs for one printer and printer language. */
interface PrinterHistory {
  hasReportedStatus: boolean;
  /** The length of a job that was cut off, or 0. The printer may still be waiting for its rest. */
  interruptedByteCount: number;
}

export class BleLabelPrinter implements LabelPrinter {
  private connection: PrinterConnection | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private idleTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly histories = new Map<string, PrinterHistory>();

  constructor(private readonly adapter: BluetoothAdapter) {}

  hasPermission(): Promise<boolean> {
    return this.adapter.hasPermission();
  }

  async searchDevices(
    onDevice: (device: DiscoveredDevice) => void,
    signal: AbortSignal,
  ): Promise<void> {
    await scanForDevices(await this.adapter.getReadyClient(), onDevice, signal);
  }

  connectPrinter(printerId: string): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.ensureConnection(printerId);
    });
  }

  disconnectPrinter(): Promise<void> {
    return this.enqueueOperation(() => this.closeConnection());
  }

  printLabel(job: PrintJob): Promise<void> {
    return this.enqueueOperation(async () => {
      const connection = await this.ensureConnection(job.printerId);
      try {
        await this.sendJob(connection, job);
      } catch (error) {
        await this.closeConnection();
        throw toPrinterError(error, 'connectionLost');
      }
    });
  }

  private async sendJob(connection: PrinterConnection, job: PrintJob): Promise<void> {
    const protocol = PROTOCOLS_BY_LANGUAGE[job.language];
    const history = this.getHistory(job);

    // Without padding, the printer would read this job's commands as the previous job's dots.
    const padding = new Uint8Array(history.interruptedByteCount).fill(protocol.paddingByte);
    await connection.writeBytes(padding);
    history.interruptedByteCount = 0;

    const status = await connection.readStatus(protocol);
    // Many printers never answer, but a Zebra stops answering when it is open or out of labels.
    if (status === null && history.hasReportedStatus) throw new PrinterError('notReady');
    if (status !== null) history.hasReportedStatus = true;
    if (status === 'paperOut' || status === 'notReady') throw new PrinterError(status);

    const bytes = protocol.encodeLabel(job.bitmap);
    history.interruptedByteCount = bytes.length;
    await connection.writeBytes(bytes);
    history.interruptedByteCount = 0;
  }

  private getHistory({ printerId, language }: PrintJob): PrinterHistory {
    const key = `${printerId}/${language}`;
    const history = this.histories.get(key) ?? {
      hasReportedStatus: false,
      interruptedByteCount: 0,
    };
    this.histories.set(key, history);
    return history;
  }

  private async ensureConnection(printerId: string): Promise<PrinterConnection> {
    const client = await this.adapter.getReadyClient();
    if (this.connection && (await this.connection.isConnectedTo(printerId))) return this.connection;
    await this.closeConnection();
    this.connection = new PrinterConnection(client, await openPrinterChannel(client, printerId));
    return this.connection;
  }

  private async closeConnection(): Promise<void> {
    await this.connection?.closeConnection();
    this.connection = null;
  }

  /** Runs `operation` after all earlier ones have settled. */
  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(() => {
      clearTimeout(this.idleTimer);
      return operation().finally(() => this.scheduleIdleDisconnect());
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private scheduleIdleDisconnect(): void {
    if (!this.connection) return;
    this.idleTimer = setTimeout(() => void this.disconnectPrinter(), IDLE_DISCONNECT_DELAY_MS);
  }
}
