import { registerRootComponent } from 'expo';

import { App } from './App';
import { createServices } from './createServices';

const services = createServices({
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') || null,
});

registerRootComponent(() => <App services={services} />);
