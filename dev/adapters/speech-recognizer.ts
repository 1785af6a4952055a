import { subscribe } from 'valtio';

import {
  createFakeSpeechRecognizer,
  type FakeSpeechRecognizer,
  type SpeechRecognizerState,
} from '../../test/fakes/fake-speech-recognizer';
import { hidePanel, showPanelControl, SPEECH_INPUT_ID } from '../panel/panel-container';

function waitForUtterance(state: SpeechRecognizerState, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function stopWaiting(): void {
      unsubscribe();
      resolve();
    }
    const unsubscribe = subscribe(state, () => state.utterances.length > 0 && stopWaiting());
    signal.addEventListener('abort', stopWaiting);
  });
}

/** Delays each recording until a sentence is typed in the panel, since typing outlasts the app's silence timeout. */
export function createPanelSpeechRecognizer(state: SpeechRecognizerState): FakeSpeechRecognizer {
  const recognizer = createFakeSpeechRecognizer(state);
  return {
    ...recognizer,
    transcribeSpeech: async (options) => {
      const canRecord = state.availability === 'available' && state.permission !== 'denied' && !options.signal.aborted;
      if (canRecord && state.utterances.length === 0) {
        showPanelControl(SPEECH_INPUT_ID);
        await waitForUtterance(state, options.signal);
        hidePanel();
      }
      return recognizer.transcribeSpeech(options);
    },
  };
}
