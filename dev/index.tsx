import '@expo/metro-runtime';

import { App } from '@flatleaf/mobile/App';
import { createServices } from '@flatleaf/mobile/createServices';
import { registerRootComponent } from 'expo';

import { DevPanel } from './panel/DevPanel';
import { backendUrl } from './stand-ins/backendUrl';
import { standInBilling } from './stand-ins/billing';
import { standInBiometrics } from './stand-ins/biometrics';
import { devCamera } from './stand-ins/camera';

const services = createServices({
  billing: standInBilling,
  biometrics: standInBiometrics,
  camera: devCamera,
  serverUrl: backendUrl,
});

registerRootComponent(() => (
  <App services={services}>
    <DevPanel />
  </App>
));
