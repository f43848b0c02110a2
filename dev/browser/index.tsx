import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { App } from '@/app/App';
import { FakePrinterPanel } from '../printing/FakePrinterPanel';
import { createBrowserServices } from './createBrowserServices';
import { emulatePhone } from './emulatePhone';

const apiPort =
  new URLSearchParams(location.search).get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
const services = createBrowserServices(`http://${location.hostname}:${apiPort}`);

function BrowserPreview(): ReactElement {
  return (
    <View style={{ flex: 1, overflow: 'hidden' }}>
      <App services={services} />
      <FakePrinterPanel printer={services.labelPrinter} />
    </View>
  );
}

emulatePhone();
registerRootComponent(BrowserPreview);
