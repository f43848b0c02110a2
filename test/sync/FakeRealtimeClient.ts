import { Emitter } from '@/services/api/Emitter';
import type { RealtimeClient, RealtimeEvent } from '@/services/api/realtimeClient';
import type { Unsubscribe } from '@/services/device/types';

export class FakeRealtimeClient implements RealtimeClient {
  /** While false, `connect` has no effect. */
  isAvailable = true;
  private hasConnection = false;
  private readonly events = new Emitter<RealtimeEvent>();

  connect(): void {
    if (this.isAvailable && !this.hasConnection) this.emitEvent({ type: 'connect' });
  }

  disconnect(): void {
    if (!this.hasConnection) return;
    this.hasConnection = false;
    this.events.emit({ type: 'disconnect' });
  }

  isConnected(): boolean {
    return this.hasConnection;
  }

  subscribe(listener: (event: RealtimeEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  /** After a `disconnect` event, the socket stays down until a `connect` event. */
  emitEvent(event: RealtimeEvent): void {
    if (event.type !== 'dashboard:update') {
      this.hasConnection = event.type === 'connect';
      this.isAvailable = this.hasConnection;
    }
    this.events.emit(event);
  }
}
