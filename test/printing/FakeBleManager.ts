import type {
  BleAdvertisement,
  BleCharacteristic,
  BleClient,
  BleListener,
  BleState,
} from '@/services/printing/bluetooth/bleClient';

export const PRINTER_SERVICE_UUID = '000018f0-0000-1000-8000-00805f9b34fb';
const WRITE_UUID = '00002af1-0000-1000-8000-00805f9b34fb';
const STATUS_UUID = '00002af0-0000-1000-8000-00805f9b34fb';
const STATUS_QUERIES = ['~HS', '\x1b!?', '\x10\x04\x04'];
const DEFAULT_MTU = 23;

interface Subscription {
  remove(): void;
}

function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

/** A `BleManager` with one printer in range. Tests set its public fields. */
export class FakeBleManager implements BleClient {
  state: BleState = 'PoweredOn';
  advertisements: BleAdvertisement[] = [];
  scanError: Error | null = null;
  serviceUuid = PRINTER_SERVICE_UUID;
  /** Null for a printer that refuses the MTU request. */
  maxMtu: number | null = 512;
  acknowledgesWrites = true;
  isInRange = true;
  isStalled = false;
  /** The notifications that answer a status query, as Latin-1 text. */
  statusNotifications: string[] = [];
  /** The link drops once, when this many chunks have arrived. */
  disconnectAtChunkCount: number | null = null;

  isScanning = false;
  scanMode: number | null = null;
  isConnected = false;
  connectionCount = 0;
  /** Every write except status queries. */
  receivedChunks: Buffer[] = [];

  private mtu = DEFAULT_MTU;
  private stateListener: ((state: BleState) => void) | null = null;
  private statusListener: BleListener<{ value: string }> | null = null;

  getReceivedBytes(): Uint8Array {
    return new Uint8Array(Buffer.concat(this.receivedChunks));
  }

  emitState(state: BleState): void {
    this.state = state;
    this.stateListener?.(state);
  }

  onStateChange(listener: (state: BleState) => void, emitCurrentState: boolean): Subscription {
    this.stateListener = listener;
    if (emitCurrentState) void Promise.resolve().then(() => listener(this.state));
    return { remove: () => (this.stateListener = null) };
  }

  async startDeviceScan(
    _serviceUuids: null,
    { scanMode }: { scanMode: number },
    listener: BleListener<BleAdvertisement>,
  ): Promise<void> {
    this.isScanning = true;
    this.scanMode = scanMode;
    if (this.scanError) listener(this.scanError, null);
    this.advertisements.forEach((advertisement) => listener(null, advertisement));
  }

  async stopDeviceScan(): Promise<void> {
    this.isScanning = false;
  }

  async connectToDevice(): Promise<{ mtu: number }> {
    if (!this.isInRange) return createPendingPromise();
    this.isConnected = true;
    this.connectionCount += 1;
    this.mtu = DEFAULT_MTU;
    return { mtu: this.mtu };
  }

  async cancelDeviceConnection(): Promise<void> {
    this.assertConnected();
    this.isConnected = false;
  }

  async isDeviceConnected(): Promise<boolean> {
    return this.isConnected;
  }

  async requestMTUForDevice(_deviceId: string, mtu: number): Promise<{ mtu: number }> {
    if (this.maxMtu === null) throw new Error('MTU request refused');
    this.mtu = Math.min(mtu, this.maxMtu);
    return { mtu: this.mtu };
  }

  async requestConnectionPriorityForDevice(): Promise<void> {
    this.assertConnected();
  }

  async discoverAllServicesAndCharacteristicsForDevice(): Promise<void> {
    this.assertConnected();
  }

  async servicesForDevice(): Promise<{ uuid: string }[]> {
    return [{ uuid: this.serviceUuid }];
  }

  async characteristicsForDevice(): Promise<BleCharacteristic[]> {
    const defaults = { isWritableWithResponse: false, isNotifiable: false, isIndicatable: false };
    return [
      { ...defaults, uuid: WRITE_UUID, isWritableWithResponse: this.acknowledgesWrites },
      { ...defaults, uuid: STATUS_UUID, isNotifiable: true },
    ];
  }

  async writeCharacteristicWithResponseForDevice(...write: string[]): Promise<void> {
    if (!this.acknowledgesWrites) throw new Error('characteristic is not writable with response');
    await this.writeCharacteristicWithoutResponseForDevice(...write);
  }

  async writeCharacteristicWithoutResponseForDevice(...write: string[]): Promise<void> {
    const [, , characteristicUuid, base64Value = ''] = write;
    if (this.isStalled) return createPendingPromise();
    if (this.receivedChunks.length === this.disconnectAtChunkCount) {
      this.disconnectAtChunkCount = null;
      this.isConnected = false;
    }
    this.assertConnected();
    if (characteristicUuid !== WRITE_UUID) throw new Error(`${characteristicUuid} is not writable`);
    this.receiveChunk(Buffer.from(base64Value, 'base64'));
  }

  monitorCharacteristicForDevice(
    _deviceId: string,
    _serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<{ value: string }>,
  ): Subscription {
    if (characteristicUuid === STATUS_UUID) this.statusListener = listener;
    return { remove: () => (this.statusListener = null) };
  }

  private receiveChunk(chunk: Buffer): void {
    if (chunk.length > this.mtu - 3) {
      throw new Error(`write of ${chunk.length} bytes exceeds the MTU of ${this.mtu}`);
    }
    if (!STATUS_QUERIES.includes(chunk.toString('latin1'))) {
      this.receivedChunks.push(chunk);
      return;
    }
    for (const notification of this.statusNotifications) {
      this.statusListener?.(null, {
        value: Buffer.from(notification, 'latin1').toString('base64'),
      });
    }
  }

  private assertConnected(): void {
    if (!this.isConnected) throw new Error('device is not connected');
  }
}
