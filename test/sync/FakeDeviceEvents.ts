import { Emitter } from '@/services/api/Emitter';
import type { DeviceEvents, Unsubscribe } from '@/services/device/types';

export class FakeDeviceEvents implements DeviceEvents {
  private readonly networkEvents = new Emitter<boolean>();
  private readonly foregroundEvents = new Emitter();
  readonly backButtonListeners: (() => boolean)[] = [];

  subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
    return this.networkEvents.subscribe(listener);
  }

  subscribeToForeground(listener: () => void): Unsubscribe {
    return this.foregroundEvents.subscribe(listener);
  }

  subscribeToBackButton(listener: () => boolean): Unsubscribe {
    const listeners = this.backButtonListeners;
    listeners.push(listener);
    return () => listeners.splice(listeners.indexOf(listener), 1);
  }

  emitBackPress(): void {
    this.backButtonListeners.findLast((listener) => listener());
  }

  emitNetworkChange(isConnected: boolean): void {
    this.networkEvents.emit(isConnected);
  }

  emitForeground(): void {
    this.foregroundEvents.emit();
  }
}
