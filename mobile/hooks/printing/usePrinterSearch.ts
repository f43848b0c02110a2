import { useEffect, useRef, useState } from 'react';
import { useServices } from '@/hooks/useServices';
import type { PrinterErrorCode } from '@/services/printing/PrinterError';
import type { DiscoveredDevice } from '@/services/printing/types';
import { usePrinterErrorHandler } from './usePrinterErrorHandler';

export type SearchState =
  { phase: 'idle' | 'searching' | 'finished' } | { phase: 'failed'; errorCode: PrinterErrorCode };

interface PrinterSearch {
  state: SearchState;
  /** In order of discovery, so that a row does not move during a tap. */
  devices: DiscoveredDevice[];
  startSearch: () => Promise<void>;
  stopSearch: () => void;
}

/** A device's name and its services can arrive in separate advertisements. */
function mergeDevice(devices: DiscoveredDevice[], device: DiscoveredDevice): DiscoveredDevice[] {
  const knownDevice = devices.find(({ id }) => id === device.id);
  if (!knownDevice) return [...devices, device];
  const name = device.name === device.id ? knownDevice.name : device.name;
  const suggestedLanguage = device.suggestedLanguage ?? knownDevice.suggestedLanguage;
  const isUnchanged =
    name === knownDevice.name && suggestedLanguage === knownDevice.suggestedLanguage;
  if (isUnchanged) return devices;
  return devices.map((other) =>
    other === knownDevice ? { ...other, name, suggestedLanguage } : other,
  );
}

export function usePrinterSearch(): PrinterSearch {
  const { labelPrinter } = useServices();
  const handlePrinterError = usePrinterErrorHandler();
  const [state, setState] = useState<SearchState>({ phase: 'idle' });
  const [devices, setDevices] = useState<DiscoveredDevice[]>([]);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startSearch(): Promise<void> {
    controllerRef.current = new AbortController();
    setDevices([]);
    setState({ phase: 'searching' });
    try {
      await labelPrinter.searchDevices(
        (device) => setDevices((knownDevices) => mergeDevice(knownDevices, device)),
        controllerRef.current.signal,
      );
      setState({ phase: 'finished' });
    } catch (error) {
      setState({ phase: 'failed', errorCode: handlePrinterError(error) });
    }
  }

  return { state, devices, startSearch, stopSearch: () => controllerRef.current?.abort() };
}
