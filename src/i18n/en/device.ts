/** Text that the operating system displays for the app. The permission prompts are in permissions.json. */
export const device = {
  localCalendarTitle: 'Photo Calendar',
  reminderChannelName: 'Event reminders',
  cropTitle: 'Crop to the event',
  cropConfirm: 'Use photo',
  defaultExportFileName: 'Events',
} as const;
