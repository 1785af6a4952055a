export const settings = {
  title: 'Settings',
  newEvents: 'For new events',
  calendar: 'Default calendar',
  calendarUndecided: 'Chosen when you first save',
  duration: 'Default duration',
  durationHint: 'Used when no end time is given.',
  minutes: '{{count}} minutes',
  hours_one: '{{count}} hour',
  hours_other: '{{count}} hours',
  reminder: 'Default reminder',
  rosterName: 'Your name on work schedules',
  forget: 'Forget',
  forgetName: 'Forget {{name}}',
  privacyTitle: 'Your scans stay on this phone',
  privacy:
    'Photos, speech and text are read on this phone. There is no account, and nothing is collected. Saved events sync like the rest of the calendar you put them in.',
} as const;
