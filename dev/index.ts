import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

import { createBrowserDevice } from './browser-device';
import { App } from '../src/app';
import { DevicePanel } from './panel/device-panel';
import { getPanelContainer } from './panel/panel-container';
import { createServices } from '../src/services/create-services';

void createBrowserDevice().then((device) => {
  window.device = device;
  const services = createServices(device);
  registerRootComponent(() => createElement(App, { services }));
  createRoot(getPanelContainer()).render(createElement(DevicePanel, { device }));
});
