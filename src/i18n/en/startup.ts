export const startup = {
  corrupt: {
    title: "Your scans can't be read",
    message:
      'The file that holds them is damaged. It has not been erased, and events already in your calendar are safe. To start again with no scans, reinstall the app.',
  },
  'newer-version': {
    title: 'Update Photo Calendar',
    message: 'Your scans were saved by a newer version of the app. They are untouched, and an update will open them.',
  },
  failed: {
    title: "Couldn't open your scans",
    message: 'Nothing was erased. Check that your phone has free space, then try again.',
  },
  'render-error': { title: 'Something went wrong', message: 'Your scans and calendar events are safe.' },
} as const;
