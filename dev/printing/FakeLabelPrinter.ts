import { Emitter } from '@/services/api/Emitter';
import type { Unsubscribe } from '@/services/device/types';
import { PrinterError, type PrinterErrorCode } from '@/services/printing/PrinterError';
import type { DiscoveredDevice, LabelPrinter, PrintJob } from '@/services/printing/types';
import { waitForDelay } from '@/services/waitForDelay';

const NEARBY_DEVICES: DiscoveredDevice[] = [
  { id: 'AC:3F:A4:10:2B:71', name: 'Zebra ZQ320 (fake)', suggestedLanguage: 'zpl' },
  { id: 'DC:0D:30:5E:94:C8', name: 'XP-P323B (fake)', suggestedLanguage: 'tspl' },
  { id: '66:22:B3:07:4F:1D', name: 'MTP-II (fake)', suggestedLanguage: 'escpos' },
];

/** Failures of the phone's Bluetooth adapter, which affect searching as well as printing. */
const ADAPTER_FAILURES: PrinterErrorCode[] = [
  'permissionDenied',
  'bluetoothOff',
  'bluetoothUnsupported',
];

interface FakePrinterState {
  connectedPrinterId: string | null;
  printedJobs: PrintJob[];
  failure: PrinterErrorCode | null;
}

/** Keeps the jobs that it receives, and fails on request. */
export class FakeLabelPrinter implements LabelPrinter {
  private state: FakePrinterState = { connectedPrinterId: null, printedJobs: [], failure: null };
  private readonly stateChanges = new Emitter();
  private readonly latencyMs: number;

  constructor({ latencyMs = 0 } = {}) {
    this.latencyMs = latencyMs;
  }

  getState = (): FakePrinterState => this.state;

  subscribeToState = (listener: () => void): Unsubscribe => this.stateChanges.subscribe(listener);

  /** Applies until it is set to null. With `unreachable`, a search finds nothing. */
  setFailure(failure: PrinterErrorCode | null): void {
    this.updateState({ failure });
  }

  async hasPermission(): Promise<boolean> {
    return this.state.failure !== 'permissionDenied';
  }

  async searchDevices(
    onDevice: (device: DiscoveredDevice) => void,
    signal: AbortSignal,
  ): Promise<void> {
    this.throwIfFailing(ADAPTER_FAILURES);
    for (const device of NEARBY_DEVICES) {
      await this.simulateLatency();
      if (!signal.aborted && this.state.failure !== 'unreachable') onDevice(device);
    }
  }

  async connectPrinter(printerId: string): Promise<void> {
    await this.simulateLatency();
    this.throwIfFailing([...ADAPTER_FAILURES, 'unreachable', 'unsupportedDevice']);
    this.updateState({ connectedPrinterId: printerId });
  }

  async disconnectPrinter(): Promise<void> {
    this.updateState({ connectedPrinterId: null });
  }

  async printLabel(job: PrintJob): Promise<void> {
    await this.connectPrinter(job.printerId);
    if (this.state.failure) throw new PrinterError(this.state.failure);
    this.updateState({ printedJobs: [...this.state.printedJobs, job] });
  }

  private throwIfFailing(codes: PrinterErrorCode[]): void {
    const { failure } = this.state;
    if (failure && codes.includes(failure)) throw new PrinterError(failure);
  }

  private async simulateLatency(): Promise<void> {
    if (this.latencyMs > 0) await waitForDelay(this.latencyMs);
  }

  private updateState(changes: Partial<FakePrinterState>): void {
    this.state = { ...this.state, ...changes };
    this.stateChanges.emit();
  }
}
