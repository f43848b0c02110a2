import { PrinterError } from '../PrinterError';
import type { DiscoveredDevice } from '../types';
import type { BleAdvertisement, BleClient } from './bleClient';
import { suggestPrinterLanguage } from './printerProfiles';

const SCAN_DURATION_MS = 10_000;
/** `ScanMode.LowLatency`. Android's default, `LowPower`, listens for a fraction of the time. */
const LOW_LATENCY_SCAN_MODE = 2;
/** `BleErrorCode.LocationServicesDisabled`, raised by Android 11 and older. */
const LOCATION_DISABLED_ERROR_CODE = 601;

/** Returns null for a device with neither a name nor a printer service, such as a beacon. */
function parseAdvertisement(advertisement: BleAdvertisement): DiscoveredDevice | null {
  const name = advertisement.localName?.trim() || advertisement.name?.trim();
  const suggestedLanguage = suggestPrinterLanguage(advertisement.serviceUUIDs ?? []);
  if (!name && !suggestedLanguage) return null;
  return { id: advertisement.id, name: name || advertisement.id, suggestedLanguage };
}

function toScanError(error: Error): PrinterError {
  const isLocationOff = 'errorCode' in error && error.errorCode === LOCATION_DISABLED_ERROR_CODE;
  return new PrinterError(isLocationOff ? 'locationOff' : 'searchFailed', error);
}

/** Scans without a service filter, because many printers do not advertise their service. */
export async function scanForDevices(
  client: BleClient,
  onDevice: (device: DiscoveredDevice) => void,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_DURATION_MS);
      signal.addEventListener('abort', () => resolve());
      client
        .startDeviceScan(null, { scanMode: LOW_LATENCY_SCAN_MODE }, (error, advertisement) => {
          if (error) reject(toScanError(error));
          const device = advertisement && parseAdvertisement(advertisement);
          if (device) onDevice(device);
        })
        .catch((error: Error) => reject(toScanError(error)));
    });
  } finally {
    clearTimeout(timer);
    await client.stopDeviceScan();
  }
}
