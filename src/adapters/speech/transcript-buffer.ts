interface TranscriptBuffer {
  addResult: (text: string, isFinal: boolean) => void;
  getText: () => string;
}

/**
 * Android and iOS 18 report consecutive segments, each with interim results and a final one.
 * Earlier iOS versions report the whole recording as one segment.
 */
export function createTranscriptBuffer(): TranscriptBuffer {
  const finalSegments: string[] = [];
  let interimSegment = '';
  return {
    addResult(text, isFinal) {
      const segment = text.trim();
      // Stopping the recognizer can report the last final result a second time.
      const isRepetition = isFinal && interimSegment === '' && segment === finalSegments.at(-1);
      if (segment !== '' && !isRepetition) interimSegment = segment;
      if (!isFinal || interimSegment === '') return;
      finalSegments.push(interimSegment);
      interimSegment = '';
    },
    getText: () => [...finalSegments, interimSegment].join(' ').trim(),
  };
}
