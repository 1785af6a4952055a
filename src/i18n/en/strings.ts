import { captureSource } from './capture-source';
import { common } from './common';
import { device } from './device';
import { event, recurrence, reminder, time } from './event';
import { eventDetail } from './event-detail';
import { home } from './home';
import { imageViewer } from './image-viewer';
import { processing } from './processing';
import { review } from './review';
import { scan } from './scan';
import { scanDetail } from './scan-detail';
import { settings } from './settings';
import { speech } from './speech';
import { startup } from './startup';
import { textEntry } from './text-entry';
import { voiceCapture } from './voice-capture';

export const strings = {
  captureSource,
  common,
  device,
  event,
  eventDetail,
  home,
  imageViewer,
  processing,
  recurrence,
  reminder,
  review,
  scan,
  scanDetail,
  settings,
  speech,
  startup,
  textEntry,
  time,
  voiceCapture,
} as const;
