import type { ReactElement } from 'react';

import { hidePanel, SPEECH_INPUT_ID } from './panel-container';
import { PanelSection, type DeviceProps } from './panel-section';
import { TextForm } from './text-form';

const SAMPLE_URIS = {
  Flyer: '/samples/flyer.jpg',
  Poster: '/samples/concert-poster.jpg',
  Season: '/samples/season-schedule.jpg',
  Chat: '/samples/chat-screenshot.jpg',
};

export function SpeechSection({ device }: DeviceProps): ReactElement {
  return (
    <PanelSection title="Your voice">
      <p>Type what you would say, such as “Lunch with Priya on Friday at noon”. Send nothing to stay silent.</p>
      <TextForm
        inputId={SPEECH_INPUT_ID}
        inputLabel="What you say"
        submitLabel="Say it"
        onSubmit={device.speechRecognizer.speakUtterance}
      />
    </PanelSection>
  );
}

export function ShareSection({ device: { shareInbox } }: DeviceProps): ReactElement {
  function shareImage(uri: string): void {
    shareInbox.receiveShare({ images: [{ uri, byteCount: null, capturedAt: null }] });
    hidePanel();
  }

  return (
    <PanelSection title="Share into the app">
      <div className="samples">
        {Object.entries(SAMPLE_URIS).map(([name, uri]) => (
          <button key={name} onClick={() => shareImage(uri)}>
            <img src={uri} alt="" loading="lazy" />
            {name}
          </button>
        ))}
      </div>
      <TextForm
        inputLabel="Text from another app"
        submitLabel="Send"
        onSubmit={(text) => shareInbox.receiveShare({ texts: [text] })}
      />
    </PanelSection>
  );
}
