export const scan = {
  source: { photo: 'Photo', voice: 'Voice', text: 'Text' },
  viewImage: 'View full photo',
  partial: '{{savedCount}} of {{eventCount}} saved',
  unfinished: 'Not finished',
  empty: 'No events',
} as const;
