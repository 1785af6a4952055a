export const speech = {
  typeInstead: 'Type it instead',
  download: 'Download speech model',
  problem: {
    'no-speech': { title: "Didn't catch that", message: 'Hold the phone closer and say it again.' },
    'permission-denied': {
      title: 'Microphone access is off',
      message: 'Allow the microphone and speech recognition in Settings. Your voice stays on this phone.',
    },
    'model-missing': {
      title: 'Offline speech needs a download',
      message: 'Your phone needs its speech model once. After that, it understands you without a connection.',
    },
    'download-pending': {
      title: 'The download has started',
      message: 'Your phone is getting its speech model. Try again in a few minutes.',
    },
    'download-failed': {
      title: "Couldn't download the speech model",
      message: 'Check that your phone is online and has free space.',
    },
    unsupported: {
      title: "Speech isn't available here",
      message: "This phone can't recognize speech without sending your voice to a server, which this app never does.",
    },
    'service-disabled': {
      title: 'English dictation is off',
      message: "In your phone's keyboard settings, turn on dictation and add English, then try again.",
    },
    failed: { title: 'The recording was interrupted', message: 'Another app or a call may be using the microphone.' },
  },
} as const;
