import { common } from './common';
import { event, recurrence, reminder, time } from './event';
import { review } from './review';

export const strings = {
  common,
  event,
  recurrence,
  reminder,
  review,
  time,
} as const;
