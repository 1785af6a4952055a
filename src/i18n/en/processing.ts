export const processing = {
  readingPhoto: 'Reading your photo',
  readingPhotos: 'Reading {{position}} of {{totalCount}}',
  findingEvents: 'Finding events',
  privacy: 'Everything stays on this phone.',
  cancelled_zero: 'Cancelled.',
  cancelled_one: 'Cancelled. {{count}} finished scan was kept.',
  cancelled_other: 'Cancelled. {{count}} finished scans were kept.',
  imported: '{{importedCount}} of {{totalCount}} imported',
  failures_one: 'One had a problem.',
  failures_other: '{{count}} had a problem.',
  failedInput: '{{source}} {{position}}: {{problem}}',
  discarded_one: 'The app closed before it could store a photo. Please scan it again.',
  discarded_other: 'The app closed before it could store {{count}} photos. Please scan them again.',
  createBlank: 'Create blank event',
  keepForLater: 'Keep for later',
  chooseAnother: 'Choose another photo',
  editText: 'Edit text',
  chooseAgain: 'Choose again',
  tooManyImages: {
    title: 'Too many photos',
    message: 'You chose {{imageCount}} photos. Up to {{maxCount}} can be scanned at once.',
  },
  roster: {
    title: 'Which one is you?',
    message: 'This schedule lists several people. Your answer is remembered for next time.',
    everyone: "Keep everyone's events",
  },
  problem: {
    'no-events': {
      title: 'No event found',
      message: 'No date or time could be found in this. You can fill in an event yourself.',
    },
    'too-many-events': {
      title: 'Too many events',
      message: 'This has {{eventCount}} events, and a scan holds up to {{maxCount}}. Scan it in smaller parts.',
    },
    'text-too-long': {
      title: 'Too much text',
      message: 'This has {{textLength, number}} characters, and a scan holds up to {{maxLength, number}}.',
    },
    'image-too-large': { title: 'The image is too large', message: 'Images can be up to {{maxMegabytes}} MB.' },
    'image-undecodable': {
      title: "Couldn't open the image",
      message: 'The file is damaged, or it is not a picture.',
    },
    'recognition-failed': {
      title: "Couldn't read the photo",
      message: 'Text recognition stopped. The photo is kept in your scans, so you can try again.',
    },
    'storage-failed': {
      title: "Couldn't store the scan",
      message: 'Your phone may be out of space. Free some up and try again.',
    },
  },
} as const;
