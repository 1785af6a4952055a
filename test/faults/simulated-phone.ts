import { createFaultInjector, type Fault } from './fault-injector';
import type { PhonePlatform } from '../../src/ports/system';
import type { Services } from '../../src/services/services';
import { createFakeAdapters, type FakeAdapters } from '../fakes/create-fake-adapters';
import { createDeviceCalendar } from '../fakes/fake-calendar';
import { createIncomingImage } from '../fakes/fake-image-picker';
import { createTextBlocks } from '../fakes/fake-text-recognizer';
import { createImportOptions, launchServices } from '../support/create-test-services';

/** A device whose state outlives the app's processes. */
export interface SimulatedPhone {
  device: FakeAdapters;
  /** The services of the current process. */
  services: Services;
  /** Resolves to the point at which `fault` occurred, if it did. A crash restarts the app without reconciling. */
  runWithFault: (fault: Fault | null, operation: () => Promise<unknown>) => Promise<string | null>;
  restartApp: () => Promise<void>;
}

export async function createSimulatedPhone(platform: PhonePlatform): Promise<SimulatedPhone> {
  const device = createFakeAdapters({ platform, permission: 'granted' });
  device.calendar.state.calendars.push(createDeviceCalendar({ id: 'work' }));
  let injector = createFaultInjector(device);

  const phone: SimulatedPhone = {
    device,
    services: await launchServices(injector.adapters),
    async runWithFault(fault, operation) {
      injector.setFault(fault);
      await operation().catch((error) => {
        if (injector.getTriggeredPoint() === null) throw error;
      });
      const triggeredPoint = injector.getTriggeredPoint();
      if (fault?.kind === 'crash' && triggeredPoint !== null) await phone.restartApp();
      else injector.setFault(null);
      return triggeredPoint;
    },
    async restartApp() {
      // SQLite discards the open transaction of a process that has ended.
      await device.database.executeSql('ROLLBACK').catch(() => undefined);
      injector = createFaultInjector(device);
      phone.services = await launchServices(injector.adapters);
    },
  };
  await phone.services.settings.updateSettings({ defaultCalendarId: 'personal' });
  return phone;
}

/** Imports a photo of a flyer for one event on 20 March 2027. */
export function captureFlyer({ device, services }: SimulatedPhone, title: string) {
  device.textRecognizer.state.defaultResult = createTextBlocks([title, 'March 20, 2027 at 8 PM']);
  return services.scans.importScans([{ source: 'photo', image: createIncomingImage() }], createImportOptions());
}
