import { common } from './common';
import { device } from './device';
import { event, recurrence, reminder, time } from './event';
import { exportFile } from './export-file';
import { review } from './review';

export const strings = {
  common,
  device,
  event,
  exportFile,
  recurrence,
  reminder,
  review,
  time,
} as const;
