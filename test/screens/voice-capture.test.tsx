import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import type { SpeechRecognizerState } from '../fakes/fake-speech-recognizer';
import { getButton, getHighlightedText, pressButton } from '../support/app-actions';
import { advanceTimers, emitDeviceEvent, renderApp } from '../support/render-app';

async function startRecording(recognizerState: Partial<SpeechRecognizerState>) {
  const { adapters } = await renderApp();
  Object.assign(adapters.speechRecognizer.state, recognizerState);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await pressButton('Speak');
  return adapters;
}

test('recording shows the highlighted transcript, a preview and a waveform, and announces nothing', async () => {
  await startRecording({ utterances: ['Dentist tomorrow at 3 pm'] });

  expect(screen.getByText('Dentist tomorrow at 3 pm')).toBeVisible();
  expect(getHighlightedText()).toMatch(/^tomorrow.*3 pm$/);
  expect(screen.getByText('Thu · 3:00 – 4:00 PM')).toBeVisible();
  expect(screen.getByTestId('waveform', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('Stop opens Review without a delay, and Back returns to Home', async () => {
  const { haptics } = await startRecording({ utterances: ['Dentist tomorrow at 3 pm'] });

  await pressButton('Stop');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  expect(haptics.state.events).toEqual(['recording-started', 'recording-stopped']);

  await pressButton('Back');
  expect(getButton('Dentist, 1 event · Today, Unsaved')).toBeVisible();
});

test('Keep talking cancels the automatic continuation and appends to the transcript', async () => {
  await startRecording({ utterances: ['Dentist tomorrow', 'at 3 pm'] });

  await screen.findByText('Keep talking');
  await pressButton('Keep talking');
  await advanceTimers(4000);

  expect(screen.getByText('Dentist tomorrow at 3 pm')).toBeVisible();
  await pressButton('Continue');
  expect(getButton('Start time, 3:00 PM')).toBeVisible();
});

test('an empty transcript shows "Didn\'t catch that", and Retry records again', async () => {
  const { speechRecognizer } = await startRecording({});
  expect(await screen.findByText("Didn't catch that")).toBeVisible();

  speechRecognizer.speakUtterance('Choir on Friday');
  await pressButton('Retry');

  expect(screen.getByText('Choir on Friday')).toBeVisible();
});

test('a failure after some words keeps them and waits for a choice', async () => {
  await startRecording({ utterances: ['Dentist tomorrow'], utteranceEnding: 'failure' });
  await advanceTimers(5000);
  expect(screen.getByText(/What you said so far is kept/)).toBeVisible();

  await pressButton('Continue');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
});

test('a share interrupts the recording, which can be resumed after Back', async () => {
  const { shareInbox } = await startRecording({ utterances: ['Dentist tomorrow', 'at 3 pm'] });

  await emitDeviceEvent(() => shareInbox.receiveShare({ texts: ['Lunch tomorrow at noon'] }));
  await screen.findByDisplayValue('Lunch');
  await pressButton('Back');
  await pressButton('Keep talking');

  expect(screen.getByText('Dentist tomorrow at 3 pm')).toBeVisible();
});

test('a return from the system settings rechecks a denied permission', async () => {
  const { speechRecognizer, appLifecycle } = await startRecording({ permission: 'denied' });

  await pressButton('Open Settings');
  speechRecognizer.state.permission = 'granted';
  await emitDeviceEvent(appLifecycle.enterForeground);

  expect(screen.getByText(/^Listening/)).toBeVisible();
});

test.each<[string, Partial<SpeechRecognizerState>]>([
  ['Microphone access is off', { promptAnswer: 'denied' }],
  ["Speech isn't available here", { availability: 'unsupported' }],
  ['English dictation is off', { availability: 'service-disabled' }],
  ['Offline speech needs a download', { availability: 'model-missing' }],
  ['The recording was interrupted', { utteranceEnding: 'failure' }],
])('"%s" offers typing', async (expectedTitle, recognizerState) => {
  await startRecording(recognizerState);
  expect(screen.getByText(expectedTitle)).toBeVisible();

  await pressButton('Type it instead');

  expect(screen.getByLabelText('Event text')).toBeVisible();
});

test.each([
  ['installed', /^Listening/],
  ['pending', /^The download has started/],
  ['failed', /^Couldn't download the speech model/],
] as const)('a model download with status %s shows %s', async (downloadStatus, expectedText) => {
  await startRecording({ availability: 'model-missing', downloadStatus });

  await pressButton('Download speech model');

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('Back stops the recording and creates no scan', async () => {
  const { speechRecognizer } = await startRecording({ utterances: ['Dentist tomorrow'] });

  await pressButton('Back');

  expect(speechRecognizer.state.isRecording).toBe(false);
  expect(screen.getByText('No scans yet')).toBeVisible();
});
