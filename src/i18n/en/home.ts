export const home = {
  title: 'Scans',
  snap: 'Snap',
  speak: 'Speak',
  type: 'Type or paste',
  search: 'Search scans',
  clearSearch: 'Clear search',
  voiceSearch: 'Search by voice',
  stopListening: 'Stop listening',
  listening: 'Listening…',
  unsavedOnly: 'Unsaved only',
  empty: {
    history: {
      title: 'No scans yet',
      message: 'Snap a flyer, a schedule or a screenshot, or just say your event. Everything stays on this phone.',
    },
    search: { title: 'No matching scans', message: 'Try part of a title, a place or a word from the photo.' },
    unsaved: { title: 'Nothing left to save', message: 'Turn off “Unsaved only” to see all your scans.' },
  },
} as const;
