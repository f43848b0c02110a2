import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { z } from 'zod';
import { App } from './app/App';
import { createDeviceServices } from './createDeviceServices';

const { serverUrl } = z.object({ serverUrl: z.string() }).parse(Constants.expoConfig?.extra);
const services = createDeviceServices(serverUrl);

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
