import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { importScan, type TestServices } from './create-test-services';
import { advanceTimers, renderApp } from './render-app';
import type { ScanDetail } from '../../src/services/scans/scan-service';
import { createIncomingImage } from '../fakes/fake-image-picker';
import type { RecognitionResult } from '../fakes/fake-text-recognizer';

type Name = string | RegExp;

export async function pressElement(element: Parameters<typeof userEvent.press>[0]) {
  await userEvent.press(element);
  await advanceTimers();
}

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function pressButton(name: Name) {
  return pressElement(getButton(name));
}

export function selectChoice(name: Name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export async function changeText(label: Name, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Returns the accessibility labels of the mounted history rows, in no defined order, because rows are recycled. */
export function listHistoryLabels(): string[] {
  return screen.queryAllByTestId('scan-row').map((row) => row.props.accessibilityLabel);
}

/** From Home, chooses one library image for each of `results`, which the recognizer returns in order. */
export async function chooseImages({ adapters }: TestServices, results: RecognitionResult[]) {
  adapters.imagePicker.queueImages(
    results.map((_, index) => createIncomingImage({ uri: `file:///picked/${index}.jpg` })),
  );
  adapters.textRecognizer.state.results.push(...results);
  await pressButton('Snap');
  await pressButton('Choose from library');
}

/** From Home, types `text` and submits it. */
export async function submitText(text: string) {
  await pressButton('Type or paste');
  await changeText('Event text', text);
  await pressButton('Continue');
}

/** Stores a scan of `text` and saves its events, through the services. */
export async function importSavedScan({ services }: TestServices, text: string): Promise<ScanDetail> {
  const detail = await importScan(services, text);
  for (const draft of detail.drafts) expect(await services.sync.saveEvent(draft.id)).toMatchObject({ status: 'saved' });
  return detail;
}

export function getHighlightedText(): string {
  const highlights = screen.getAllByTestId('highlight', { includeHiddenElements: true });
  return highlights.flatMap((highlight) => highlight.children).join(' ');
}

/** Launches the app on a device that has one scan, and opens its Scan Detail. */
export async function openOnlyScan(device: TestServices): Promise<TestServices> {
  await renderApp(device);
  await pressElement(screen.getByTestId('scan-row'));
  return device;
}
