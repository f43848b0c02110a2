import type { PrinterLanguage } from '../types';

/** The GATT service through which a printer family receives jobs and reports its status. */
export interface PrinterProfile {
  serviceUuid: string;
  writeUuid: string;
  statusUuid: string;
  usualLanguage: PrinterLanguage;
}

function expandShortUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** Zebra printers advertise this UUID rather than that of their printing service. */
const ZEBRA_ADVERTISED_UUID = expandShortUuid('fe79');

const PRINTER_PROFILES: PrinterProfile[] = [
  // Zebra
  {
    serviceUuid: '38eb4a80-c570-11e3-9507-0002a5d5c51b',
    writeUuid: '38eb4a82-c570-11e3-9507-0002a5d5c51b',
    statusUuid: '38eb4a81-c570-11e3-9507-0002a5d5c51b',
    usualLanguage: 'zpl',
  },
  // Xprinter and compatible printers
  {
    serviceUuid: expandShortUuid('18f0'),
    writeUuid: expandShortUuid('2af1'),
    statusUuid: expandShortUuid('2af0'),
    usualLanguage: 'tspl',
  },
  // Unbranded printers
  {
    serviceUuid: expandShortUuid('ff00'),
    writeUuid: expandShortUuid('ff02'),
    statusUuid: expandShortUuid('ff03'),
    usualLanguage: 'tspl',
  },
  // Printers with an ISSC serial module
  {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    writeUuid: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    statusUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
    usualLanguage: 'tspl',
  },
];

/** `serviceUuids` are full and lower-case, as react-native-ble-plx reports them. */
export function findPrinterProfile(serviceUuids: string[]): PrinterProfile | undefined {
  return PRINTER_PROFILES.find((profile) => serviceUuids.includes(profile.serviceUuid));
}

export function suggestPrinterLanguage(advertisedUuids: string[]): PrinterLanguage | null {
  if (advertisedUuids.includes(ZEBRA_ADVERTISED_UUID)) return 'zpl';
  return findPrinterProfile(advertisedUuids)?.usualLanguage ?? null;
}
