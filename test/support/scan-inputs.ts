import { importScan, type TestServices } from './create-test-services';
import type { ScanDetail, ScanInput } from '../../src/services/scans/scan-service';
import { createIncomingImage } from '../fakes/fake-image-picker';
import { createTextBlocks } from '../fakes/fake-text-recognizer';

export const FLYER_BLOCKS = createTextBlocks(['Jazz Night', 'March 13 at 8 PM']);
export const CONCERT_BLOCKS = createTextBlocks(['Harbor Concert', 'March 6 at 8 PM']);

export function createPhotoInput(fileName: string): Extract<ScanInput, { source: 'photo' }> {
  return { source: 'photo', image: createIncomingImage({ uri: `file:///temporary/${fileName}.jpg` }) };
}

/** Imports a photo in which the recognizer finds `lines`. */
export function importPhoto({ adapters, services }: TestServices, lines: string[]): Promise<ScanDetail> {
  adapters.textRecognizer.state.results.push(createTextBlocks(lines));
  return importScan(services, createPhotoInput('photo'));
}

/** Resolves once every running operation has finished or is waiting for a fake that the test controls. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
