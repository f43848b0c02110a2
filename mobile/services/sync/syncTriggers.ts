import type { SyncContext } from './syncContext';

const PULL_INTERVAL_MS = 60_000;
const FAILED_RESEND_INTERVAL_MS = 300_000;
const REALTIME_THROTTLE_MS = 5_000;

interface SyncTriggerHandlers {
  /** The network link came up, or the app came to the foreground. */
  onResume: () => void;
  onLinkDown: () => void;
  onPullDue: () => void;
  onResendDue: () => void;
}

/** Subscribes `handlers` to the device, the socket and the timers until the session ends. */
export function subscribeToSyncTriggers(
  { deviceEvents, realtimeClient, signal }: SyncContext,
  { onResume, onLinkDown, onPullDue, onResendDue }: SyncTriggerHandlers,
): void {
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let hasThrottledEvent = false;

  function handleRealtimeEvent(): void {
    hasThrottledEvent = throttleTimer !== undefined;
    if (hasThrottledEvent) return;
    onPullDue();
    throttleTimer = setTimeout(() => {
      throttleTimer = undefined;
      if (hasThrottledEvent) handleRealtimeEvent();
    }, REALTIME_THROTTLE_MS);
  }

  const pullTimer = setInterval(onPullDue, PULL_INTERVAL_MS);
  const resendTimer = setInterval(onResendDue, FAILED_RESEND_INTERVAL_MS);
  const subscriptions = [
    deviceEvents.subscribeToNetwork((isConnected) => (isConnected ? onResume() : onLinkDown())),
    deviceEvents.subscribeToForeground(onResume),
    realtimeClient.subscribe(handleRealtimeEvent),
  ];

  signal.addEventListener('abort', () => {
    clearTimeout(throttleTimer);
    clearInterval(pullTimer);
    clearInterval(resendTimer);
    for (const unsubscribe of subscriptions) unsubscribe();
  });
}
