import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceServices } from '@/device';

import { App } from './App';

SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
