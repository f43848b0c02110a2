import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { App } from '@/app/App';
import { createDeviceServices } from '@/createDeviceServices';
import { FakeLabelPrinter } from '../printing/FakeLabelPrinter';
import { FakePrinterPanel } from '../printing/FakePrinterPanel';
import { getApiUrl } from './getApiUrl';

const apiUrl = getApiUrl(Constants.expoConfig?.hostUri, process.env.EXPO_PUBLIC_API_PORT);
const deviceServices = createDeviceServices(apiUrl);
const fakePrinter =
  process.env.EXPO_PUBLIC_FAKE_PRINTER === 'true' ? new FakeLabelPrinter({ latencyMs: 400 }) : null;
const services = { ...deviceServices, labelPrinter: fakePrinter ?? deviceServices.labelPrinter };

function DevelopmentApp(): ReactElement {
  return (
    <>
      <App services={services} />
      {fakePrinter && <FakePrinterPanel printer={fakePrinter} />}
    </>
  );
}

registerRootComponent(DevelopmentApp);
