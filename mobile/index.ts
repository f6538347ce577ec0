import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { parseApiUrl } from './src/services/device/apiUrl';
import { createDeviceServices } from './src/services/device/deviceServices';
import type { Services } from './src/services/services';

const apiUrl = parseApiUrl(Constants.expoConfig?.extra?.apiUrl);
const services: Services = { ...createDeviceServices(apiUrl), createBilling: null };

// App hides the splash screen when it can render its first screen.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services }));
