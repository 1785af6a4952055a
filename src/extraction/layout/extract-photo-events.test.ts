import * as fc from 'fast-check';

import { extractPhotoEvents } from './extract-photo-events';

const CONTEXT = { now: '2027-03-01T10:00', timeZone: 'America/New_York', locale: 'en-US', defaultDurationMinutes: 60 };
const WORDS = `March 20 21 Sat Mon Tue 7pm 7-9 7.30 9:41 3/4 - & at @ : , ( " Gala presents Where Oak Hall Street Room
  every doors RSVP by featuring Today $5 é 🎉`.split(/\s+/);

const frameArbitrary = fc.record({ left: fc.nat(500), top: fc.nat(500), width: fc.nat(400), height: fc.nat(90) });
const lineArbitrary = fc.record({
  text: fc.array(fc.constantFrom(...WORDS), { maxLength: 6 }).map((words) => words.join(' ')),
  frame: fc.option(frameArbitrary, { nil: undefined }),
});

test('any page yields events with ordered bounds and source spans inside its lines', () => {
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 24, size: 'max' }), (lines) => {
      const events = extractPhotoEvents([{ text: '', lines }], CONTEXT);
      const spans = events.flatMap((event) => Object.values(event.fields).flatMap((field) => field.spans));
      expect(events.filter((event) => event.end < event.start)).toEqual([]);
      expect(
        spans.filter(
          ({ lineIndex, start, end }) => !(start >= 0 && start <= end && end <= lines[lineIndex]?.text.length),
        ),
      ).toEqual([]);
    }),
    { numRuns: 1000, seed: 1 },
  );
});
