import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAdapters } from './src/adapters/create-device-adapters';
import { App } from './src/app';
import { createServices } from './src/services/create-services';

const adapters = createDeviceAdapters();
// ical-generator calls `crypto.randomUUID`, and Hermes has no global `crypto`.
Object.assign(globalThis, { crypto: { randomUUID: adapters.idGenerator.createId } });
const services = createServices(adapters);

registerRootComponent(() => createElement(App, { services }));
