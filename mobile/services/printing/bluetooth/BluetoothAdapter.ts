import type { Subscription } from 'react-native-ble-plx';
import { PrinterError } from '../PrinterError';
import type { BleClient, BleState, BluetoothPermissions } from './bleClient';
import { rejectOnTimeout } from './rejectOnTimeout';

/** Long, because iOS reports `Unknown` for as long as its permission prompt is open. */
const STATE_TIMEOUT_MS = 30_000;

/** The phone's Bluetooth radio and the permission to use it. */
export class BluetoothAdapter {
  private client: BleClient | null = null;

  constructor(
    private readonly createClient: () => BleClient,
    private readonly permissions: BluetoothPermissions,
  ) {}

  async hasPermission(): Promise<boolean> {
    if (!(await this.permissions.checkPermissions())) return false;
    return (await this.waitForSettledState()) !== 'Unauthorized';
  }

  /** Asks for permission if needed, and rejects unless the radio is on. */
  async getReadyClient(): Promise<BleClient> {
    if (!(await this.permissions.requestPermissions())) throw new PrinterError('permissionDenied');
    const state = await this.waitForSettledState();
    if (state === 'Unauthorized') throw new PrinterError('permissionDenied');
    if (state === 'Unsupported') throw new PrinterError('bluetoothUnsupported');
    if (state !== 'PoweredOn') throw new PrinterError('bluetoothOff');
    return this.getClient();
  }

  /** Lazy, because creating the client opens the permission prompt on iOS. */
  private getClient(): BleClient {
    this.client ??= this.createClient();
    return this.client;
  }

  private async waitForSettledState(): Promise<BleState> {
    const client = this.getClient();
    let subscription: Subscription | undefined;
    const settledState = new Promise<BleState>((resolve) => {
      subscription = client.onStateChange((state) => {
        if (state !== 'Unknown' && state !== 'Resetting') resolve(state);
      }, true);
    });
    return rejectOnTimeout(settledState, STATE_TIMEOUT_MS)
      .catch((): BleState => 'Unknown')
      .finally(() => subscription?.remove());
  }
}
