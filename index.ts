import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './app/App';
import { createNativeServices } from './app/services/nativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built; see .env.example');

const services = createNativeServices(apiUrl);

registerRootComponent(() => createElement(App, { services }));
