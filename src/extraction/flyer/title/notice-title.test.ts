import { extractRows } from '../../../../test/support/extract-flyer';

test.each([
  ['NOTICE', 'The water will be shut off on', 'Water will be shut off'],
  ['Dear Residents,', 'The fire alarms will be tested on', 'Fire alarms will be tested'],
  ['ATTENTION SENIORS!', 'Cap and gown pickup will take place on', 'Cap and gown pickup'],
  ['PUBLIC NOTICE', 'The Planning Board will hold a public hearing on', 'Public Hearing'],
])('under the headline "%s", the sentence names the event', (headline, sentenceStart, title) => {
  const [event] = extractRows([`[60] ${headline}`, '', sentenceStart, 'Tuesday, March 16 from 9 AM to 1 PM.']);

  expect(event).toMatchObject({
    title,
    start: '2027-03-16T09:00',
    fields: { title: { reason: { code: 'title-ambiguous' } } },
  });
  expect(event.fields.title.alternatives[0].toLowerCase()).toBe(headline.toLowerCase().replace(/[,!]$/, ''));
});

test('a headline that starts with a salutation stays the title when no sentence names the event', () => {
  const [event] = extractRows(['[90] Dear Neighbor', '', 'March 20, 7-9pm']);

  expect(event.title).toBe('Dear Neighbor');
});
