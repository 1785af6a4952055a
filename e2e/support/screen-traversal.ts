import type { AppDriver } from './app-driver';
import { CORRUPT_IMAGE, renderRoster } from './test-inputs';

type ScreenVisitor = (screenName: string) => Promise<void>;

/** Makes the next recording report `transcript` and a speaking volume, so that silence does not stop it. */
async function simulateContinuousSpeech(app: AppDriver, transcript: string): Promise<void> {
  await app.page.evaluate((text) => {
    window.device.speechRecognizer.transcribeSpeech = ({ onStart, onTranscript, onVolume, signal }) =>
      new Promise((resolve) => {
        onStart();
        onTranscript(text);
        const interval = setInterval(() => onVolume(0.6 + 0.4 * Math.random()), 100);
        signal.addEventListener('abort', () => {
          clearInterval(interval);
          resolve({ status: 'transcribed', transcript: text });
        });
      });
  }, transcript);
}

async function traverseInputScreens(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  await visitScreen('home-empty');
  await app.setPermission('camera', 'denied');
  await app.getButton('Snap').click();
  await app.getButton('Take photo').click();
  await app.getButton('Open Settings').waitFor();
  await visitScreen('capture-source');
  await app.getButton('Close').click();

  await app.getButton('Type or paste').click();
  await app.getField('Event text').fill('Guitar lesson every Tuesday at 4:30 pm');
  await visitScreen('text-entry');
  await app.getButton('Continue').click();
  for (const [buttonName, screenName] of [
    [/^Repeat/, 'repeat'],
    [/^Start date/, 'date-picker'],
    [/^Start time/, 'time-picker'],
    [/^Reminder/, 'reminder'],
  ] as const) {
    await app.getButton(buttonName).click();
    await visitScreen(screenName);
    await app.getDialogButton(/^(?:Cancel|Close)$/).click();
  }
  await app.saveToCalendar();
  await app.getButton('Back').click();

  // An interrupted recording waits for the user, unlike one that ends in silence.
  await app.page.evaluate(() => (window.device.state.speech.utteranceEnding = 'failure'));
  await app.queueUtterance('Lunch with Priya on Friday at noon');
  await app.getButton('Speak').click();
  await app.getButton('Keep talking').waitFor();
  await visitScreen('voice-interrupted');
  await simulateContinuousSpeech(app, 'at Saffron Kitchen');
  await app.getButton('Keep talking').click();
  await visitScreen('voice');
  await app.getButton('Stop').click();
  await app.getButton(/^Save /).click();
  await app.getButton('Done').click();
}

async function traverseProcessingScreens(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  await app.chooseImages([await renderRoster(app.page), CORRUPT_IMAGE]);
  await app.getButton('Cancel').waitFor();
  await visitScreen('processing');
  await app.getButton('Continue').waitFor();
  await visitScreen('import-report');
  await app.getButton('Continue').click();
  await app.getButton('Maya').waitFor();
  await visitScreen('roster');
  await app.getButton('Maya').click();
  await app.getButton('Save All').click();
  await app.getButton('Done').click();

  await app.shareText('No date here');
  await app.getButton('Discard').waitFor();
  await visitScreen('no-event');
  await app.getButton('Discard').click();
}

async function traversePhotoScreens(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  await app.shareSample('season-schedule');
  await app.getButton('Save All').waitFor();
  await visitScreen('review-schedule');
  await app.getButton('Select').click();
  await app.getButton('Select all').click();
  await visitScreen('review-selection');
  await app.launchApp();

  await app.shareSample('concert-poster');
  await app.getField('Title').waitFor();
  await visitScreen('review');
  await app.getButton('Pick from photo: Title').click();
  await app.page.getByRole('checkbox', { name: 'The Paper Kestrels' }).click();
  await visitScreen('pick-from-photo');
  await app.getButton('Use as title').click();
  await app.getButton('Back').click();

  await app.shareSample('flyer');
  await app.getButton(/^Save /).click();
  await app.getButton('Dismiss').click();
  await visitScreen('scan-detail');
  await app.getButton('View full photo').click();
  await visitScreen('image-viewer');
  await app.getButton(/^(?:Back|Close)$/).click();
  await app.getEventRows().click();
  await app.getButton('Navigate').waitFor();
  await visitScreen('event-detail');
}

/** Opens every screen and the main dialogs of a fresh install, and calls `visitScreen` on each. */
export async function traverseScreens(app: AppDriver, visitScreen: ScreenVisitor): Promise<void> {
  await traverseInputScreens(app, visitScreen);
  await traverseProcessingScreens(app, visitScreen);
  await traversePhotoScreens(app, visitScreen);
  await app.launchApp();
  await app.getScanRows().first().waitFor();
  await visitScreen('home');
  await app.getButton('Settings').click();
  await app.getButton(/^Default reminder/).waitFor();
  await visitScreen('settings');
}
