import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { DevApp } from './app/DevApp';

void preventAutoHideAsync();

registerRootComponent(DevApp);
