export const textEntry = {
  title: 'Type or paste',
  label: 'Event text',
  placeholder: 'Coffee with Sam on Friday at 10, or a whole message or schedule',
  paste: 'Paste',
  clipboardEmpty: 'There is no text to paste. Copy some first.',
  previewUnavailable: 'This text is too long to preview. Continue to see its events.',
  tooLong: 'This text has {{textLength, number}} characters. Shorten it to {{maxLength, number}} or fewer.',
} as const;
