export const event = {
  untitled: 'Untitled event',
  count_one: '{{count}} event',
  count_other: '{{count}} events',
  saved: 'Saved',
  unsaved: 'Unsaved',
  unsavedChanges: 'Unsaved changes',
  removedFromCalendar: 'Removed from calendar',
  more_one: 'and {{count}} more event',
  more_other: 'and {{count}} more events',
  shareFailed: "Couldn't share the calendar file.",
  deleteFailure: {
    failed: "Couldn't finish deleting.",
    deferred: "Your phone's storage is full. Deleting will finish when you free up space.",
  },
  statedTime: 'Listed as {{time}}',
  calendar: 'Calendar',
  noCalendars: 'This phone has no calendar yet. One is created when you first save an event.',
  calendarDenied: 'Calendar access is off. Turn it on in Settings to save, change or delete calendar events.',
} as const;

export const time = {
  allDay: 'All day',
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  inDays: 'in {{count}} days',
  daysAgo: '{{count}} days ago',
  range: '{{start}} – {{end}}',
  dateAndTime: '{{date}}, {{time}}',
} as const;

export const reminder = {
  title: 'Reminder',
  none: 'No reminder',
  past: "The reminder time has passed, so you won't be reminded.",
  minutes: {
    '0': 'At time of event',
    '5': '5 minutes before',
    '15': '15 minutes before',
    '30': '30 minutes before',
    '60': '1 hour before',
    '1440': '1 day before',
  },
} as const;

export const recurrence = {
  none: 'Does not repeat',
  daily_one: 'Every day',
  daily_other: 'Every {{count}} days',
  weekly_one: 'Every week',
  weekly_other: 'Every {{count}} weeks',
  monthly_one: 'Every month',
  monthly_other: 'Every {{count}} months',
  yearly_one: 'Every year',
  yearly_other: 'Every {{count}} years',
  onWeekdays: '{{rule}} on {{weekdays}}',
  onOrdinalWeekdays: '{{rule}} on the {{ordinals}} {{weekdays}}',
  onMonthDays: '{{rule}} on the {{ordinals}} day',
  until: '{{rule}}, until {{date}}',
  times_one: '{{rule}}, once',
  times_other: '{{rule}}, {{count}} times',
  last: 'last',
  position_ordinal_one: '{{count}}st',
  position_ordinal_two: '{{count}}nd',
  position_ordinal_few: '{{count}}rd',
  position_ordinal_other: '{{count}}th',
  list: '{{items}} and {{lastItem}}',
} as const;
