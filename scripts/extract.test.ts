import { execFileSync } from 'node:child_process';

import { answerRequest } from './extract-protocol';

const REQUEST = {
  source: 'voice',
  now: '2027-03-13T23:30',
  timeZone: 'America/New_York',
  locale: 'en-US',
  text: 'Dentist tomorrow at 3 pm',
};

function formatRequest(overrides) {
  return JSON.stringify({ ...REQUEST, ...overrides });
}

function runCommand(input, machineTimeZone) {
  const output = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/extract.ts'], {
    input,
    encoding: 'utf8',
    env: { ...process.env, TZ: machineTimeZone },
  });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'responses are independent of the machine time zone %s',
  (machineTimeZone) => {
    const cases = [
      [{}, '2027-03-14T15:00'],
      [{ text: 'Call in 3 hours' }, '2027-03-14T03:30'],
      [{ text: 'Call tomorrow at 2:30 am', timeZone: 'Asia/Tokyo' }, '2027-03-14T02:30'],
      [{ text: 'Call tomorrow at 3 pm CET' }, '2027-03-14T10:00'],
      [{ text: 'Call in 3 hours', now: '2027-11-06T23:30' }, '2027-11-07T01:30'],
      [{ text: 'Call tomorrow', now: '2027-12-31T23:59' }, '2028-01-01'],
      [{ text: 'Call tomorrow', now: '2028-02-28T00:00' }, '2028-02-29'],
    ];
    const responses = runCommand(cases.map(([overrides]) => formatRequest(overrides)).join('\n'), machineTimeZone);
    expect(responses.map(({ events }) => events[0].start)).toEqual(cases.map(([, start]) => start));
  },
);

test('the trace names the rules and source text of each field', () => {
  expect(answerRequest(formatRequest({}), true).events[0].trace).toMatchObject({
    title: { rules: ['stated'], sourceText: ['Dentist'] },
    start: { rules: ['relative-day', 'at-time'], sourceText: ['tomorrow', 'at 3 pm'] },
  });
});

test.each([
  ['malformed JSON', '{', /Invalid request/],
  ['an unknown source', formatRequest({ source: 'fax' }), /source/],
  ['a malformed reference time', formatRequest({ now: 'today' }), /now/],
  ['an unknown time zone', formatRequest({ timeZone: 'Mars/Olympus' }), /timeZone/],
  ['oversized text', formatRequest({ text: 'a'.repeat(50_001) }), /50001 exceeds/],
])('a request with %s is refused', (_name, line, message) => {
  expect(answerRequest(line, false)).toEqual({ events: [], error: expect.stringMatching(message) });
});
