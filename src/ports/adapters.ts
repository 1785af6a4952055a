import type { Calendar } from './calendar';
import type { Database } from './database';
import type { ImagePicker } from './image-picker';
import type { ImageStore } from './image-store';
import type { NotificationScheduler } from './notification-scheduler';
import type { ShareInbox, ShareSheet } from './sharing';
import type { SpeechRecognizer } from './speech-recognizer';
import type { AppLauncher, AppLifecycle, Clipboard, Clock, Haptics, IdGenerator, Localization } from './system';
import type { TextRecognizer } from './text-recognizer';

/** One implementation of each port. An entry point builds it and passes it to `createServices`. */
export interface Adapters {
  appLauncher: AppLauncher;
  appLifecycle: AppLifecycle;
  calendar: Calendar;
  clipboard: Clipboard;
  clock: Clock;
  database: Database;
  haptics: Haptics;
  idGenerator: IdGenerator;
  imagePicker: ImagePicker;
  imageStore: ImageStore;
  localization: Localization;
  notificationScheduler: NotificationScheduler;
  shareInbox: ShareInbox;
  shareSheet: ShareSheet;
  speechRecognizer: SpeechRecognizer;
  textRecognizer: TextRecognizer;
}
