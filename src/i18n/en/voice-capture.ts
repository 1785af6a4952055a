export const voiceCapture = {
  title: 'Speak',
  prompt: 'Say what, when and where',
  example: 'For example, “Coffee with Sam on Friday at 10 at Corner Cafe”.',
  starting: 'Starting the microphone…',
  listening: 'Listening. Your voice stays on this phone.',
  continuing: 'Got it. Continuing in a moment…',
  interrupted: 'The recording was interrupted. What you said so far is kept.',
  stop: 'Stop',
  keepTalking: 'Keep talking',
} as const;
