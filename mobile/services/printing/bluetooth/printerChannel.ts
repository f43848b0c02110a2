import { PrinterError, toPrinterError } from '../PrinterError';
import type { BleClient } from './bleClient';
import { findPrinterProfile, type PrinterProfile } from './printerProfiles';
import { rejectOnTimeout } from './rejectOnTimeout';

const CONNECT_TIMEOUT_MS = 12_000;
const DISCONNECT_TIMEOUT_MS = 2_000;
const ATT_HEADER_BYTES = 3;
/** Printers drop larger writes even when they accept a larger MTU. */
const MAX_CHUNK_BYTES = 180;
/** `ConnectionPriority.High`: the shortest interval between writes. iOS ignores it. */
const HIGH_CONNECTION_PRIORITY = 1;

/** The GATT characteristics and write settings of a connected printer. */
export interface PrinterChannel {
  printerId: string;
  profile: PrinterProfile;
  chunkSize: number;
  acknowledgesWrites: boolean;
  reportsStatus: boolean;
}

async function negotiateChannel(client: BleClient, printerId: string): Promise<PrinterChannel> {
  const device = await client.connectToDevice(printerId);
  await client.discoverAllServicesAndCharacteristicsForDevice(printerId);
  const services = await client.servicesForDevice(printerId);
  const profile = findPrinterProfile(services.map((service) => service.uuid));
  if (!profile) throw new PrinterError('unsupportedDevice');

  const characteristics = await client.characteristicsForDevice(printerId, profile.serviceUuid);
  const writeCharacteristic = characteristics.find(({ uuid }) => uuid === profile.writeUuid);
  if (!writeCharacteristic) throw new PrinterError('unsupportedDevice');

  // A printer that refuses either request still prints, only slower.
  const { mtu } = await client
    .requestMTUForDevice(printerId, MAX_CHUNK_BYTES + ATT_HEADER_BYTES)
    .catch(() => device);
  await client
    .requestConnectionPriorityForDevice(printerId, HIGH_CONNECTION_PRIORITY)
    .catch(() => undefined);

  return {
    printerId,
    profile,
    chunkSize: Math.min(mtu - ATT_HEADER_BYTES, MAX_CHUNK_BYTES),
    acknowledgesWrites: writeCharacteristic.isWritableWithResponse,
    reportsStatus: characteristics.some(
      ({ uuid, isNotifiable, isIndicatable }) =>
        uuid === profile.statusUuid && (isNotifiable || isIndicatable),
    ),
  };
}

/** Also cancels a pending connection. Never rejects: the link may be down already. */
export async function closePrinterChannel(client: BleClient, printerId: string): Promise<void> {
  const cancellation = client.cancelDeviceConnection(printerId);
  await rejectOnTimeout(cancellation, DISCONNECT_TIMEOUT_MS).catch(() => undefined);
}

export async function openPrinterChannel(
  client: BleClient,
  printerId: string,
): Promise<PrinterChannel> {
  try {
    return await rejectOnTimeout(negotiateChannel(client, printerId), CONNECT_TIMEOUT_MS);
  } catch (error) {
    await closePrinterChannel(client, printerId);
    throw toPrinterError(error, 'unreachable');
  }
}
